:root {
  color-scheme: light dark;
  --primary: #0f766e; --tint: #ccfbf1; --on-fill: #ffffff;
  --page: #f8fafc; --card: #ffffff; --inset: #f1f5f9; --border: #e2e8f0;
  --text: #1e293b; --secondary: #475569;
  --warning: #92400e; --warning-tint: #fef3c7;
  --danger: #b91c1c; --danger-tint: #fee2e2;
  --violet: #6d28d9; --violet-tint: #ede9fe;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #2dd4bf; --tint: #134e48; --on-fill: #0f172a;
    --page: #0f172a; --card: #1e293b; --inset: #334155; --border: #334155;
    --text: #f8fafc; --secondary: #cbd5e1;
    --warning: #fbbf24; --warning-tint: #451a03;
    --danger: #fca5a5; --danger-tint: #450a0a;
    --violet: #c4b5fd; --violet-tint: #2e1065;
  }
}
* { box-sizing: border-box; }
body {
  max-width: 560px; margin: 0 auto; padding: 16px;
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 500 15px/1.7 'Zen Maru Gothic', 'Hiragino Maru Gothic ProN', ui-rounded, system-ui, sans-serif;
}
h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.4; }
h2 { margin: 20px 0 4px; font-size: 17px; }
p { margin: 0 0 12px; }
a { color: var(--primary); }
footer { display: flex; gap: 20px; justify-content: center; font-size: 14px; }
footer a { padding: 12px 0; color: var(--secondary); }
label { display: block; font-size: 14px; font-weight: 700; }
input {
  width: 100%; min-height: 48px; margin: 4px 0 12px; padding: 0 14px;
  border: 1px solid var(--secondary); border-radius: 14px;
  background: var(--card); color: inherit; font: inherit; font-size: 17px;
}
.brand { margin: 4px 0 16px; color: var(--primary); font-size: 20px; font-weight: 700; }
.card {
  margin-bottom: 12px; padding: 16px; border: 1px solid var(--border); border-radius: 16px;
  background: var(--card); box-shadow: 0 1px 3px rgb(15 23 42 / 6%);
}
.secondary { color: var(--secondary); }
.button {
  display: flex; align-items: center; justify-content: center; width: 100%; min-height: 48px;
  padding: 8px; border: 0; border-radius: 14px; background: var(--inset); color: var(--text);
  font: inherit; font-weight: 700; text-decoration: none; cursor: pointer;
}
.button:active { transform: scale(0.97); }
.button.primary { background: var(--primary); color: var(--on-fill); }
.button.danger { background: var(--danger); color: var(--on-fill); }
.pill {
  display: inline-block; padding: 2px 10px; border-radius: 20px;
  background: var(--tint); color: var(--primary); font-size: 12px; font-weight: 700;
}
.error { padding: 12px; border-radius: 14px; background: var(--danger-tint); color: var(--danger); }

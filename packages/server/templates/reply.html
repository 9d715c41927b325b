{% extends "base.html" %}

{% block title %}{{ language.select("出欠の回答", "Your replies") }}{% endblock %}

{% block style %}
h1 { margin: 0; }
.card { scroll-margin-top: 16px; }
.card h2 { margin: 0; }
.card p { margin: 0; }
.heading { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 4px 8px; }
.time { font-size: 24px; font-weight: 700; line-height: 1.4; }
.cancelled .time { color: var(--secondary); text-decoration: line-through; }
.notes { white-space: pre-line; font-size: 14px; }
.card .notice { margin-top: 12px; padding: 12px; border-radius: 14px; font-size: 14px; }
.choices { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 12px; }
.choices .button { flex: 1; padding-inline: 4px; font-size: 14px; line-height: 1.2; word-break: keep-all; overflow-wrap: normal; }
.button[aria-pressed='true'] { background: var(--accent, var(--primary)); color: var(--on-fill); }
.neutral { --accent: var(--secondary); --accent-tint: var(--inset); }
.warning { --accent: var(--warning); --accent-tint: var(--warning-tint); }
.violet { --accent: var(--violet); --accent-tint: var(--violet-tint); }
.danger { --accent: var(--danger); --accent-tint: var(--danger-tint); }
.pill, .notice { background: var(--accent-tint, var(--tint)); color: var(--accent, var(--primary)); }
{% endblock %}

{% block content %}
{% let page_query = language.select("?lang=ja", "?lang=en") %}
<h1>{{ holder.display_name }}{{ language.select("さんの出欠", "") }}</h1>
<p class="secondary">{{ holder.club_name }}</p>

{% for card in cards %}
{% let session = card.session %}
{% let is_cancelled = session.status == SessionStatus::Cancelled %}
{% let has_notice = notice.session == Some(session.id.clone()) %}
<section class="card{% if is_cancelled %} cancelled{% endif %}" id="{{ session.id }}" aria-label="{{ card.date }} {{ card.time_range }}">
  <div class="heading">
    <h2>{{ card.date }}</h2>
    {% if is_cancelled %}<span class="pill danger" role="status">{{ language.select("中止", "Cancelled") }}</span>
    {% else if let Some(position) = session.wait_position %}<span class="pill violet" role="status">{{ language.select("キャンセル待ち ", "Waitlisted #") }}{{ position }}{{ language.select("番目", "") }}</span>
    {% else if card.has_reply(ReplyState::Attending) %}<span class="pill" role="status">{{ language.select("参加", "Attending") }}</span>
    {% else if card.has_reply(ReplyState::Undecided) %}<span class="pill warning" role="status">{{ language.select("未定", "Undecided") }}</span>
    {% else if card.has_reply(ReplyState::Absent) %}<span class="pill neutral" role="status">{{ language.select("不参加", "Not attending") }}</span>
    {% else %}<span class="pill warning" role="status">{{ language.select("未回答", "Not replied") }}</span>
    {% endif %}
  </div>
  <p class="time">{{ card.time_range }}</p>
  <p class="secondary">
    {% if !session.venue.is_empty() %}{{ session.venue }} · {% endif %}
    {% if let Some(fee) = card.fee %}{{ fee }} · {% endif %}
    {{ language.select("参加 ", "") }}{{ session.attending_count }}{% if let Some(capacity) = session.capacity %}/{{ capacity }}{% endif %}{{ language.select("人", " attending") }}
  </p>
  {% if !session.notes.is_empty() %}<p class="notes secondary">{{ session.notes }}</p>{% endif %}

  {% if !card.accepts_replies %}
    {% if has_notice %}<p class="notice danger" role="alert">{{ language.select("回答の受付は終了したため、変更できませんでした。幹事に連絡してください。", "Replies have closed, so nothing was changed. Please contact your organiser.") }}</p>
    {% else if !is_cancelled %}<p class="notice neutral">{{ language.select("回答の受付は終了しました。", "Replies have closed.") }}</p>
    {% endif %}
  {% else %}
  <form method="post" action="{{ page_query }}">
    <input type="hidden" name="session_id" value="{{ session.id }}">
    {% if has_notice && notice.confirm.is_some() && card.has_reply(ReplyState::Attending) %}
    <input type="hidden" name="is_confirmed" value="true">
    <p class="notice warning" role="alert">{{ language.select("キャンセル待ちの人に枠をゆずります。参加に戻すと、キャンセル待ちの最後になります。", "Your place goes to the next person waiting. If you change your mind, you join the end of the waitlist.") }}</p>
    <div class="choices">
      <a class="button" href="{{ page_query }}#{{ session.id }}">{{ language.select("参加のままにする", "Keep my place") }}</a>
      <button class="button danger" name="state" value="{% if let Some(ReplyChoice::Undecided) = notice.confirm %}undecided{% else %}absent{% endif %}">{{ language.select("枠をゆずる", "Give up my place") }}</button>
    </div>
    {% else %}
    {% let is_waitlisted = card.has_reply(ReplyState::Waitlisted) %}
    {% let is_attending = card.has_reply(ReplyState::Attending) %}
    <div class="choices">
      <button class="button{% if is_waitlisted %} violet{% endif %}" name="state" value="attending" aria-pressed="{{ is_attending || is_waitlisted }}">
        {%- if is_waitlisted %}{{ language.select("キャンセル待ち", "Waitlisted") }}
        {%- else if card.is_full && !is_attending %}{{ language.select("キャンセル待ち", "Join waitlist") }}
        {%- else %}{{ language.select("参加", "Attending") }}{% endif -%}
      </button>
      <button class="button warning" name="state" value="undecided" aria-pressed="{{ card.has_reply(ReplyState::Undecided) }}">{{ language.select("未定", "Undecided") }}</button>
      <button class="button neutral" name="state" value="absent" aria-pressed="{{ card.has_reply(ReplyState::Absent) }}">{{ language.select("不参加", "Not attending") }}</button>
    </div>
    {% if is_waitlisted %}<p class="notice violet">{{ language.select("空きが出ると自動でくり上がります。結果はこのページで確認できます。", "You move up automatically when a place frees up. Check this page again to see.") }}</p>{% endif %}
    {% endif %}
  </form>
  {% endif %}
</section>
{% else %}
<section class="card">
  <h2>{{ language.select("予定されている練習はありません", "No upcoming sessions") }}</h2>
  <p class="secondary">{{ language.select("練習が決まると、このページに表示されます。", "New sessions will appear on this page.") }}</p>
</section>
{% endfor %}

<p class="secondary notes">{{ language.select("あなた専用のページです。ブックマークしておくと便利です。ほかの人には送らないでください。", "This page is yours alone. Bookmark it, and don't forward it.") }}</p>
{% endblock %}

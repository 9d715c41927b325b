export const settings = {
  title: '設定',
  general: '一般',
  account: 'アカウント',
  about: 'このアプリについて',
  language: { title: '言語', system: '端末と同じ', ja: '日本語', en: 'English' },
  terms: '利用規約',
  privacy: 'プライバシーポリシー',
  signOut: {
    action: 'ログアウト',
    title: 'ログアウトしますか？',
    message: 'この端末に保存したデータは消去されます。\nまたログインすれば、続きから使えます。',
    unsent_one: '未送信の操作が{{count}}件あります',
    unsent_other: '未送信の操作が{{count}}件あります',
    unsentDetail: 'いまログアウトすると失われます。電波の届く場所で送信を待ってください。',
  },
};

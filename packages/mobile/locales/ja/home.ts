export const home = {
  greetings: {
    morning: 'おはようございます',
    afternoon: 'こんにちは',
    evening: 'こんばんは',
  },
  name: '{{name}}さん',
  openBoard: '組み合わせを見る',
  empty: {
    title: '練習の予定はありません',
    organiserMessage: '練習を作ると、メンバーが\nワンタップで回答できます。',
    memberMessage: '練習が公開されると、ここに表示されます。',
  },
  calendar: {
    previousMonth: '前の月',
    nextMonth: '次の月',
    thisMonth: '今月',
    noSessions: '練習はありません',
    createOnDate: '{{date}}に練習を作る',
  },
  upcoming: {
    title: '今後の練習',
    replyToAll: 'まとめて回答する',
    unreplied_one: '未回答 {{count}}件',
    unreplied_other: '未回答 {{count}}件',
  },
  feed: {
    title: 'カレンダー連携',
    description: '不参加以外の練習を、ふだん使っているカレンダーアプリに自動で表示します。',
    active: '連携中',
    activeSince: '{{date}}発行のURLが有効です',
    replaceWarning:
      '再発行または停止すると、今のURLは使えなくなり、カレンダーは更新されなくなります。',
    issue: '連携用のURLを発行する',
    reissue: 'URLを再発行する',
    revoke: '連携を停止する',
    revoked: '連携を停止しました',
    instructions:
      'このURLは今だけ表示されます。知っている人は予定を見られるので、共有しないでください。Googleカレンダーでは、ウェブ版の「URL で追加」に貼り付けます。',
    open: 'カレンダーアプリで開く',
    copy: 'URLをコピー',
    noCalendarApp: '開けるアプリがありません。URLをコピーして登録してください。',
  },
};

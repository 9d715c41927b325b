export const notifications = {
  title: 'お知らせ',
  titleWithUnread_one: 'お知らせ（未読{{count}}件）',
  titleWithUnread_other: 'お知らせ（未読{{count}}件）',
  unread: '未読',
  open: '開く',
  empty: {
    title: 'お知らせはまだありません',
    message: '新しい練習やリマインダー、\nキャンセル待ちのくり上げがここに届きます。',
    action: '通知の設定を見る',
  },
  prompt: {
    title: '通知を受け取りませんか？',
    message: 'キャンセル待ちのくり上げや、練習の変更・中止をすぐにお知らせします。',
    later: 'あとで',
  },
  enable: 'オンにする',
  openSystemSettings: '設定を開く',
  settingsTitle: '通知',
  status: {
    undetermined: {
      title: 'プッシュ通知はオフです',
      message: 'くり上げやリマインダーを\nすぐに受け取れます。',
    },
    denied: {
      title: '通知が許可されていません',
      message: '端末の設定でオフのため、\nプッシュ通知が届きません。',
    },
    unavailable: {
      title: 'この端末ではプッシュ通知を使えません',
      message: '「メールで受け取る」がオンなら、同じ内容をメールでお届けします。',
    },
  },
  preferences: {
    eveningBefore: { title: '前日のリマインダー', description: '練習の前日 19:00' },
    morningOf: { title: '当日のリマインダー', description: '練習の当日 7:00' },
    promotion: { title: 'くり上げ', description: '空きが出て参加になったとき' },
    nudge: { title: '回答のお願い', description: '練習の2日前に未回答のとき' },
    email: { title: 'メールで受け取る', description: 'プッシュ通知が届かないとき' },
  },
};

export const shell = {
  goHome: 'ホームへ戻る',
  notFound: {
    title: 'ページが見つかりません',
    message: 'リンクが途中で切れているか、\n古くなっている可能性があります。',
  },
  crash: {
    title: '画面を表示できませんでした',
    message: '入力済みの出欠やスコアは端末に残っています。\n読み込み直して続けてください。',
    restart: '読み込み直す',
  },
};

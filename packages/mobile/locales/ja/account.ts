export const account = {
  title: 'アカウントを削除',
  intro: '削除すると、元には戻せません',
  consequences: {
    profile: {
      title: 'プロフィールが消えます',
      detail: 'メールアドレス・名前・アバター・お知らせ',
    },
    clubs: {
      title: 'すべてのクラブから退会します',
      detail: '参加予定の枠は、次の人にゆずられます。',
    },
    history: {
      title: '試合と支払いは匿名で残ります',
      detail: 'ほかの人のレートは変わりません。',
    },
    subscription: {
      title: 'PROは自動では解約されません',
      detail: '購入したストアの設定で解約してください。',
    },
  },
  ownedClubs: '先にクラブの引き継ぎが必要です',
  ownedClubsDetail: '代表を引き継ぐか、クラブを削除してください。',
  confirmTitle: '本当に削除しますか？',
  confirmMessage: '{{email}}\nこのアカウントを完全に削除します。\n元には戻せません。',
  confirm: '完全に削除する',
  deleted: 'アカウントを削除しました',
  errors: {
    account_owns_clubs: '先に代表を引き継ぐか、クラブを削除してください。',
  },
};

export const ranking = {
  title: 'ランキング',
  filterLabel: 'ランキングの対象',
  filters: { all: '全体', male: '男子', female: '女子' },
  record: '{{winCount}}勝{{lossCount}}敗',
  entryLabel: '{{rank}}位 {{name}}、レート{{rating}}、{{tier}}',
  emptyTitle: 'まだ順位がありません',
  emptyMessage: 'スコアを登録すると、順位が並びます。',
  emptyAction: '練習の予定を見る',
  emptyFilter: {
    title: 'まだ該当する人がいません',
    message: '性別を回答していない人は、\n「全体」にだけ載ります。',
    action: '全体を見る',
  },
  standings: {
    title: 'この日の成績',
    pointDifference: '得失点 {{difference}}',
  },
  visibility: {
    title: 'レートとランキングの表示',
    switchLabel: '{{club}}のレートを表示',
    description:
      'オフにすると、クラブの全員にレート・順位・予想勝率を表示しません。組み合わせには引き続き使います。',
    shown: '表示',
    hidden: '非表示',
    organisersOnly: '幹事だけが変更できます',
  },
  errors: { ratings_hidden: 'このクラブはレートを非表示にしています。' },
};

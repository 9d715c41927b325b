export const dues = {
  title: '月会費',
  notSaved_one: '{{count}}人分が未保存です',
  notSaved_other: '{{count}}人分が未保存です',
  offline: '月会費はオフラインでは記録できません。つながってからもう一度どうぞ。',
  empty: {
    offTitle: '月会費は設定されていません',
    monthTitle: 'この月の月会費はありません',
    message: '金額を決めると、毎月1日に\n全員分の集金リストができます。',
    action: '月会費を設定する',
  },
  settings: {
    title: '月会費の設定',
    amount: '1か月の金額',
    amountHint: '今月の未払い分から反映。空欄にすると停止します。',
    replacesFees: '練習の参加費を含める',
    replacesFeesHint: 'オンなら、参加費はビジターのみ。',
  },
  exemptions: {
    title: '免除する人',
    hint: 'コーチや休会中の人に。今月分からすぐ反映されます。',
    exempt: '免除',
    exemptMember: '{{name}}さんを免除',
  },
  lock: {
    title: '月会費もかんたん',
    description: '練習の参加費と同じ手軽さで集められます。',
    automatic: '毎月1日に集金リストを自動で作成',
    exemptions: 'コーチや休会中の人は免除に',
    totals: '現金とPayPayの合計がひと目でわかる',
  },
};

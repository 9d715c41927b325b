/**
 * Code points in the Material Design Icons font, with their names in its catalogue
 * (`@mdi/font/preview.html`). The font's full map would add about 0.2 MB to the bundle.
 */
export const iconGlyphs = {
  // Navigation
  back: 0xf0141, // chevron-left
  forward: 0xf0142, // chevron-right
  expand: 0xf0140, // chevron-down
  collapse: 0xf0143, // chevron-up
  close: 0xf0156, // close
  more: 0xf01d8, // dots-horizontal
  externalLink: 0xf03cc, // open-in-new
  home: 0xf0e18, // calendar-month-outline
  homeActive: 0xf0e17, // calendar-month
  club: 0xf0b58, // account-group-outline
  clubActive: 0xf0849, // account-group
  ranking: 0xf0d25, // podium
  rankingActive: 0xf0d27, // podium-gold
  find: 0xf0985, // map-search-outline
  findActive: 0xf0984, // map-search
  profile: 0xf0b55, // account-circle-outline
  profileActive: 0xf0009, // account-circle
  settings: 0xf08bb, // cog-outline

  // Actions
  add: 0xf0415, // plus
  subtract: 0xf0374, // minus
  edit: 0xf03eb, // pencil
  delete: 0xf0a7a, // trash-can-outline
  copy: 0xf018f, // content-copy
  paste: 0xf0192, // content-paste
  duplicate: 0xf0191, // content-duplicate
  share: 0xf1514, // share-variant-outline
  link: 0xf0339, // link-variant
  unlink: 0xf033a, // link-variant-off
  search: 0xf0349, // magnify
  options: 0xf1542, // tune-variant
  refresh: 0xf0450, // refresh
  undo: 0xf054d, // undo-variant
  check: 0xf012c, // check
  checkAll: 0xf012d, // check-all
  send: 0xf1165, // send-outline
  download: 0xf0120, // tray-arrow-down
  image: 0xf0976, // image-outline
  shuffle: 0xf049f, // shuffle-variant
  list: 0xf0279, // format-list-bulleted
  show: 0xf06d0, // eye-outline
  hide: 0xf06d1, // eye-off-outline
  signOut: 0xf0343, // logout
  block: 0xf073a, // cancel
  report: 0xf023d, // flag-outline

  // Status
  success: 0xf05e0, // check-circle
  info: 0xf02fd, // information-outline
  warning: 0xf002a, // alert-outline
  error: 0xf05d6, // alert-circle-outline
  unknown: 0xf02d6, // help
  offline: 0xf05aa, // wifi-off
  serverUnreachable: 0xf0164, // cloud-off-outline
  queued: 0xf0b7e, // cloud-upload-outline
  pending: 0xf051f, // timer-sand
  lock: 0xf0341, // lock-outline
  radioOn: 0xf043e, // radiobox-marked
  radioOff: 0xf043d, // radiobox-blank
  checkboxOn: 0xf0132, // checkbox-marked
  checkboxOff: 0xf0131, // checkbox-blank-outline
  up: 0xf0360, // menu-up
  down: 0xf035d, // menu-down
  arrowRight: 0xf0054, // arrow-right
  dot: 0xf0765, // circle
  triangle: 0xf0536, // triangle
  cross: 0xf1398, // close-thick
  checkOutline: 0xf05e1, // check-circle-outline

  // Replies and sessions
  attending: 0xf05e0, // check-circle
  undecided: 0xf0537, // triangle-outline
  absent: 0xf0156, // close
  waitlisted: 0xf0954, // clock
  notReplied: 0xf0766, // circle-outline
  promotion: 0xf0ce2, // arrow-up-circle-outline
  calendar: 0xf0b66, // calendar-blank-outline
  calendarAdd: 0xf00f3, // calendar-plus
  calendarEdit: 0xf08a7, // calendar-edit
  calendarCancel: 0xf0c45, // calendar-remove-outline
  calendarCheck: 0xf0c44, // calendar-check-outline
  calendarSync: 0xf0e8f, // calendar-sync-outline
  time: 0xf0150, // clock-outline
  venue: 0xf07d9, // map-marker-outline
  notes: 0xf11d7, // note-text-outline
  template: 0xf1518, // file-document-multiple-outline
  repeat: 0xf0456, // repeat
  capacity: 0xf000f, // account-multiple-outline

  // People
  person: 0xf0013, // account-outline
  people: 0xf000f, // account-multiple-outline
  addPerson: 0xf0801, // account-plus-outline
  removePerson: 0xf0aed, // account-remove-outline
  approve: 0xf0be2, // account-check-outline
  visitor: 0xf0b54, // account-arrow-right-outline
  owner: 0xf11d0, // crown-outline
  admin: 0xf0a12, // shield-account-outline
  transfer: 0xf04cb, // account-switch-outline
  merge: 0xf00f8, // call-merge
  leave: 0xf0206, // exit-to-app
  male: 0xf029d, // gender-male
  female: 0xf029c, // gender-female
  qrCode: 0xf0432, // qrcode
  inviteCode: 0xf13aa, // ticket-confirmation-outline
  public: 0xf01e7, // earth
  message: 0xf036a, // message-text-outline

  // Play
  shuttle: 0xf0851, // badminton
  court: 0xf11d8, // view-agenda-outline
  start: 0xf040a, // play
  swap: 0xf04e1, // swap-horizontal
  break: 0xf06ca, // coffee-outline
  late: 0xf070e, // run
  early: 0xf0a48, // exit-run
  preferPair: 0xf02d5, // heart-outline
  avoidPair: 0xf1434, // heart-off-outline
  planAhead: 0xf0412, // playlist-plus
  history: 0xf02da, // history
  score: 0xf127f, // scoreboard-outline
  balance: 0xf05d1, // scale-balance
  injury: 0xf0daf, // bandage

  // Money
  fee: 0xf07bc, // currency-jpy
  cash: 0xf0114, // cash
  mobilePayment: 0xf17fd, // cellphone-check
  wallet: 0xf0bdd, // wallet-outline
  receipt: 0xf19dc, // receipt-text-outline
  dues: 0xf16e1, // calendar-clock-outline
  arrears: 0xf1a91, // cash-clock
  export: 0xf0ea5, // file-delimited-outline

  // Statistics
  statistics: 0xf012a, // chart-line
  barChart: 0xf0128, // chart-bar
  goal: 0xf04fe, // target
  rating: 0xf0ae3, // star-four-points-outline
  pro: 0xf01a5, // crown
  sparkles: 0xf0674, // creation

  // Medals
  trophy: 0xf0538, // trophy
  trophyStar: 0xf0539, // trophy-award
  medal: 0xf0987, // medal
  crown: 0xf01a5, // crown
  fire: 0xf0238, // fire
  lightning: 0xf140b, // lightning-bolt
  swords: 0xf0787, // sword-cross
  shield: 0xf113b, // shield-star
  star: 0xf04ce, // star
  rocket: 0xf14de, // rocket-launch
  diamond: 0xf01c8, // diamond-stone
  handshake: 0xf1218, // handshake
  heart: 0xf02d1, // heart
  mountain: 0xf02f5, // image-filter-hdr
  sunrise: 0xf059c, // weather-sunset-up
  moon: 0xf0594, // weather-night
  flag: 0xf023c, // flag-checkered
  sprout: 0xf0e66, // sprout
  run: 0xf046e, // run-fast
  infinity: 0xf06e4, // infinity
  bullseye: 0xf08c9, // bullseye-arrow
  party: 0xf1056, // party-popper

  // Avatar editor
  hair: 0xf10f0, // hair-dryer-outline
  outfit: 0xf053f, // tshirt-crew-outline

  // Settings and places
  notifications: 0xf009c, // bell-outline
  notificationsOff: 0xf0a91, // bell-off-outline
  reminder: 0xf009f, // bell-ring-outline
  nudge: 0xf0b23, // bullhorn-outline
  email: 0xf01f0, // email-outline
  language: 0xf05ca, // translate
  terms: 0xf09ee, // file-document-outline
  privacy: 0xf0ccc, // shield-lock-outline
  restore: 0xf099b, // restore
  map: 0xf0982, // map-outline
  location: 0xf01a4, // crosshairs-gps
  locationOff: 0xf12fd, // map-marker-off-outline
  distance: 0xf08f0, // map-marker-distance
  developer: 0xf0be0, // wrench-outline
};

export type IconName = keyof typeof iconGlyphs;

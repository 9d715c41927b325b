<h1>Terms of use</h1>
<p>These terms apply to Hanewa, a service for badminton clubs that {{ operator.operator_name }} ("we") operates. By using it you agree to them. If you are a minor, get a parent's or guardian's consent first.</p>

<h2>Your account</h2>
<p>You sign in with a code sent to your email address. Keep the code and your mailbox to yourself. You can <a href="/account-deletion?lang=en">delete your account</a> at any time.</p>

<h2>Clubs and sessions</h2>
<p>Clubs and their sessions are run by their organisers, not by us. Organisers decide who joins, and must have a person's consent before adding their name. The venue, safety and any dispute are matters between the club and those who take part.</p>

<h2>Fees</h2>
<p>Hanewa only records session fees and dues. It does not collect, hold or refund them.</p>

<h2>PRO</h2>
<ul>
  <li>Attendance, the waitlist, pairing, scores and fees are free.</li>
  <li>PRO is a monthly or yearly subscription. Where it is on sale, the app shows its price before you buy.</li>
  <li>It renews automatically unless you cancel in the App Store or Google Play at least 24 hours before the period ends. Refunds follow the store's rules. Deleting your account does not cancel it.</li>
  <li>The organiser tools apply to one club, which you can change once every 30 days.</li>
  <li>Your records are kept after PRO ends.</li>
</ul>

<h2>What is not allowed</h2>
<ul>
  <li>Unlawful, abusive, discriminatory or sexual content, harassment and impersonation</li>
  <li>False listings, and soliciting that has nothing to do with badminton</li>
  <li>Unauthorised access, and anything that disrupts the service</li>
</ul>
<p>You can report a public listing or block a club in the app. We may remove a listing or an account that breaks these terms.</p>

<h2>Your content</h2>
<p>What you enter stays yours. You allow us to store and show it as far as the service needs.</p>

<h2>Availability and liability</h2>
<p>The service may be interrupted, and notifications may be late or fail to arrive. Except for intent or gross negligence on our part, our liability is limited to direct and ordinary damage, up to what you paid us in the preceding 12 months or ¥10,000, whichever is greater.</p>

<h2>Changes and governing law</h2>
<p>We announce changes to these terms on this page before they take effect. Japanese law governs them, and the district court for our address has jurisdiction in the first instance.</p>

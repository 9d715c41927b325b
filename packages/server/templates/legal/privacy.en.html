<h1>Privacy policy</h1>
<p>This page says what {{ operator.operator_name }} ("we") stores when you use Hanewa, and why. Hanewa has no advertising and no tracking, and we do not sell your data.</p>

<h2>What we store</h2>
<ul>
  <li><strong>Account:</strong> your email address, display name, gender, avatar, language and notification settings, to sign you in and show you to your clubs. Gender is optional, and is used for pairings and rankings.</li>
  <li><strong>Club activity:</strong> your clubs and roles, replies, availability, pair preferences, games, scores, ratings, titles and goals, and the amount, method and status of fees and dues.</li>
  <li><strong>Visiting:</strong> your applications and their messages, and your reports and blocks.</li>
  <li><strong>Members without the app:</strong> the name and gender that an organiser enters, with the same club activity.</li>
  <li><strong>Notifications:</strong> your inbox, and your phone's push token if you allow notifications.</li>
  <li><strong>PRO:</strong> the subscription's id and expiry. We never receive card details.</li>
  <li><strong>Security:</strong> hashes of sign-in codes and tokens, and the email and IP address of sign-in attempts, to limit abuse. Server logs record which kind of request was made and its result.</li>
</ul>

<h2>Location</h2>
<p>When you look for sessions nearby, your position is used for that search and is neither stored nor logged. A club's area is rounded to about 1 km before it is stored. The map is drawn by your phone's map provider, Apple or Google. When you set a club's area from your location, your phone asks that provider for the prefecture.</p>

<h2>Who sees it</h2>
<ul>
  <li>Members of your clubs see your name, gender, avatar, replies, games and titles, and your rating unless the club hides ratings. An approved visitor sees the attendees and games of that session.</li>
  <li>Organisers also see payments, pair preferences and applications, and can export the roster, attendance and fees.</li>
  <li>Any signed-in user can see a public club's name and area, and the time, venue and fee of its sessions.</li>
  <li>Anyone who has a personal reply link or a calendar link can see the sessions behind it, until it is revoked.</li>
  <li>Your email address is never shown to other users.</li>
</ul>
<p>Our hosting and email providers process data on our behalf. We disclose it to nobody else, unless the law requires it.</p>

<h2>How long we keep it</h2>
<p>Sign-in codes expire after 10 minutes, records of sign-in attempts after an hour, and notifications after 90 days. Your account is kept until you delete it, and a club's records until its owner deletes the club. Your phone keeps a copy for offline use until you sign out.</p>

<h2>Deletion and your rights</h2>
<p>You can delete your account in the app's settings or <a href="/account-deletion?lang=en">on this site</a>. That erases your account, your inbox and your messages to organisers. Your games and payments stay in each club's history without your name, gender or avatar, so that other people's records remain correct. A backup keeps deleted data until it is replaced.</p>
<p>To see, correct or stop the use of your data, also if you do not use the app, write to the address below.</p>

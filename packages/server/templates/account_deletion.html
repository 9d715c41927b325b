{% extends "base.html" %}

{% block title %}{{ language.select("アカウントの削除", "Delete your account") }}{% endblock %}

{% block style %}
ul { margin: 0 0 16px; padding-left: 20px; }
.button + .button { margin-top: 8px; }
{% endblock %}

{% block content %}
{% let page_url = language.select("/account-deletion?lang=ja", "/account-deletion?lang=en") %}
<section class="card">
{% if let Step::Deleted = step %}
  <h1>{{ language.select("削除が完了しました", "Your account is deleted") }}</h1>
  <p class="secondary">{{ language.select("このメールアドレスのアカウントは、もうありません。ご利用ありがとうございました。", "There is no longer an account under this address. Thank you for using Hanewa.") }}</p>
{% else %}
  <h1>{{ language.select("アカウントの削除", "Delete your account") }}</h1>
  <ul class="secondary">
    <li>{{ language.select("メールアドレス、名前、アバター、お知らせを削除します。元には戻せません。", "We delete your email address, name, avatar and notifications. This cannot be undone.") }}</li>
    <li>{{ language.select("すべてのクラブから退会し、予定している練習の枠はキャンセル待ちの人にゆずられます。", "You leave all your clubs, and your places in upcoming sessions go to the waitlist.") }}</li>
    <li>{{ language.select("試合と支払いの記録は匿名で残ります。", "Games and payments stay, without your name.") }}</li>
    <li>{{ language.select("クラブの代表は、先に引き継ぐかクラブを削除してください。", "If you own a club, transfer or delete it first.") }}</li>
    <li>{{ language.select("PROは自動では解約されません。ストアの設定から解約してください。", "PRO is not cancelled for you: cancel it in the store's settings.") }}</li>
  </ul>
  {% if let Some(error_message) = error_message %}<p class="error" role="alert">{{ error_message }}</p>{% endif %}
  <form method="post" action="{{ page_url }}">
  {% if let Step::EnterCode = step %}
    <p>{{ language.select("8桁のコードを送りました：", "We sent an 8-digit code to ") }}<strong>{{ email }}</strong></p>
    <input type="hidden" name="email" value="{{ email }}">
    <label for="code">{{ language.select("確認コード", "Code") }}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
    <button class="button danger">{{ language.select("完全に削除する", "Delete for good") }}</button>
    <a class="button" href="{{ page_url }}">{{ language.select("最初からやり直す", "Start again") }}</a>
  {% else %}
    <label for="email">{{ language.select("メールアドレス", "Email address") }}</label>
    <input id="email" name="email" value="{{ email }}" inputmode="email" autocomplete="email" autocapitalize="none" required>
    <button class="button primary">{{ language.select("確認コードを送る", "Email me a code") }}</button>
  {% endif %}
  </form>
{% endif %}
</section>
<p class="secondary">{{ language.select("お問い合わせ：", "Need help? ") }}<a href="mailto:{{ operator_email }}">{{ operator_email }}</a></p>
{% endblock %}

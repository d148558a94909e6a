<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lanterm Pro</title>
    <link rel="stylesheet" href="paid.css" />
    <script type="module" src="paid.js"></script>
  </head>
  <body>
    <h1>Thank you</h1>
    <p>Go back to Lanterm. Pro turns on there as soon as your payment is confirmed.</p>
    <section id="purchase" hidden>
      <h2>Your purchase code</h2>
      <code id="code"></code>
      <p>
        Keep it safe and private. There is no account, so only this code brings Pro to a new phone.
      </p>
      <button id="manage">Manage or cancel a subscription</button>
      <p id="problem" role="alert"></p>
    </section>
    <p>Your code and the way to cancel are also in Lanterm’s Settings.</p>
  </body>
</html>

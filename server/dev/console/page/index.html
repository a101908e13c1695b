<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trendward dev console</title>
    <link rel="stylesheet" href="/styles.css" />
    <script src="/htmx.js"></script>
  </head>
  <body hx-on::response-error="alert(event.detail.xhr.responseText)">
    <header>
      <div>
        <h1>Trendward dev console</h1>
        <p>Server time: <span hx-get="/fragments/time" hx-trigger="load, every 1s"></span></p>
      </div>
      <button class="secondary" hx-post="/check-ins/send-due" hx-swap="none">
        Send due check-ins
      </button>
    </header>
    <main hx-get="/fragments/conversations" hx-trigger="load" hx-swap="outerHTML"></main>
  </body>
</html>

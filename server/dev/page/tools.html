<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kinlight dev tools</title>
    <link rel="icon" href="data:," />
    <style>
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0 auto;
        max-width: 1120px;
        padding: 24px;
        background: #f9f6fc;
        font:
          16px/1.4 system-ui,
          sans-serif;
      }
      h1 {
        margin: 0 0 20px;
        font-size: 36px;
      }
      h2 {
        margin: 0 0 12px;
        font-size: 20px;
      }
      main {
        display: grid;
        gap: 20px;
        grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
        align-items: start;
      }
      main > div {
        display: grid;
        gap: 20px;
      }
      section {
        border: 2px solid;
        border-radius: 24px;
        padding: 20px;
        background: #fff;
      }
      ul {
        margin: 0;
        padding: 0;
        list-style: none;
      }
      li {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        align-items: center;
        padding: 10px 0;
        border-top: 1px solid #e5e7eb;
      }
      li > div {
        flex: 1;
        min-width: 0;
        overflow-wrap: anywhere;
      }
      ul:empty::after {
        content: attr(data-empty);
        color: #4b5563;
      }
      small {
        display: block;
        color: #4b5563;
        font-size: 14px;
        white-space: pre-wrap;
      }
      a,
      button,
      input {
        border: 2px solid;
        border-radius: 16px;
        padding: 10px 16px;
        background: #fff;
        color: #000;
        font: inherit;
        font-weight: 700;
        text-decoration: none;
        cursor: pointer;
      }
      a {
        background: #a3e6a1;
      }
      .row {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        margin-top: 12px;
      }
      .featured {
        background: #d9aef6;
        box-shadow: 4px 4px 0 #000;
      }
      #time {
        font-size: 24px;
        font-weight: 700;
        font-variant-numeric: tabular-nums;
      }
      #error:not(:empty) {
        padding: 12px 16px;
        border-radius: 16px;
        background: #fee2e2;
        color: #7f1d1d;
      }
    </style>
  </head>
  <body>
    <h1>Kinlight dev tools</h1>
    <p id="error" role="alert"></p>
    <main>
      <div>
        <section class="featured">
          <h2>Open the app</h2>
          Each device keeps its own storage, so both run side by side in one browser.
          <div class="row" id="devices"></div>
        </section>
        <section>
          <h2>Test logins</h2>
          <ul id="logins" data-empty="No accounts yet. Sign up on the phone."></ul>
        </section>
        <section>
          <h2>Clock</h2>
          <div id="time"></div>
          <div class="row">
            <button data-advance-s="60">+1 minute</button>
            <button data-advance-s="900">+15 minutes</button>
            <button data-advance-s="3600">+1 hour</button>
            <button data-advance-s="86400">+1 day</button>
          </div>
          <form class="row" id="clock-form">
            <input type="datetime-local" name="now" aria-label="Date and time" required />
            <button>Set</button>
            <button type="button" id="reset-clock">Real time</button>
          </form>
        </section>
      </div>
      <div>
        <section>
          <h2>Inbox</h2>
          <ul id="mails" data-empty="Sign-in codes, invitations and alerts arrive here."></ul>
        </section>
        <section>
          <h2>Pushes</h2>
          <ul id="pushes" data-empty="No pushes yet."></ul>
        </section>
      </div>
    </main>
    <script type="module" src="/dev/tools.js"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Baraha preview panel</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        color-scheme: dark;
      }
      body {
        margin: 12px;
        background: #16181f;
        color: #f6f7fb;
        font:
          14px/1.5 system-ui,
          sans-serif;
      }
      h2 {
        margin: 24px 0 8px;
        color: #a4a8b4;
        font-size: 12px;
        letter-spacing: 0.08em;
        text-transform: uppercase;
      }
      p,
      label {
        display: flex;
        justify-content: space-between;
        gap: 12px;
        margin: 6px 0;
        overflow-wrap: anywhere;
      }
      a,
      b {
        color: #4da3ff;
        white-space: nowrap;
      }
      select {
        width: 150px;
      }
    </style>
  </head>
  <body>
    <main id="panel"></main>
    <script src="/bundle/panel.js"></script>
  </body>
</html>

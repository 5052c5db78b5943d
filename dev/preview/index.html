<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- After a lost connection, Firestore's client would probe a Google host. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' 'unsafe-inline' http://127.0.0.1:* blob: data:"
    />
    <title>Baraha</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: #16181f;
        color-scheme: dark;
        overflow: hidden;
      }
      body {
        height: 100%;
        margin: 0;
        display: flex;
        justify-content: center;
        align-items: center;
        gap: 32px;
        direction: ltr;
      }
      #phone {
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
        background: #08090c;
      }
      #panel {
        display: none;
        width: 340px;
        height: min(844px, 96%);
        border: 0;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A covered screen has to keep its layout, or its list forgets where it was. */
      #phone div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      @media (min-width: 820px) {
        #phone {
          width: 390px;
          height: min(844px, 96%);
          border-radius: 28px;
          box-shadow: 0 0 0 6px #2a2e39;
        }
        #panel {
          display: block;
        }
      }
    </style>
  </head>
  <body>
    <main id="phone"></main>
    <iframe id="panel" title="Preview panel"></iframe>
    <!-- With this present, NetInfo misses the browser's "online" event. -->
    <script>
      delete Navigator.prototype.connection;
    </script>
    <script src="/bundle/app.js"></script>
  </body>
</html>

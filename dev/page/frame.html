<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sowshelf preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: #dfe6cf;
      }
      iframe {
        width: 100%;
        height: 100%;
        border: 0;
      }
      @media (min-width: 500px) {
        iframe {
          width: 390px;
          height: min(844px, 100dvh - 48px);
          border: 10px solid #14190f;
          border-radius: 36px;
          box-shadow: 0 16px 48px #14190f55;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #2a3024;
        }
      }
    </style>
  </head>
  <body>
    <!-- An iframe gives the app's window, and so its modals, a phone's size. -->
    <iframe title="Sowshelf" allow="camera"></iframe>
    <script>
      document.querySelector('iframe').src = `/preview/app${location.search}`;
    </script>
  </body>
</html>

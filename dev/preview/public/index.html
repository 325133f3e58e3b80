<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Aurelane preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #26272c;
        color-scheme: dark;
      }
      body {
        display: grid;
        place-items: center;
      }
      #root {
        display: flex;
        width: min(390px, 100vw);
        height: min(844px, 100vh);
        overflow: clip;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

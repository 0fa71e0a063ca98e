<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="dark" />
    <title>Lotlight</title>
    <link rel="icon" href="data:," />
    <style>
      * {
        text-rendering: geometricPrecision;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* A covered screen keeps its layout, as on a phone. Without one, FlashList mounts every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Stoptime</title>
    <!-- An empty icon stops the browser from requesting one at a time of its own choosing. -->
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #060b15;
      }
      #root {
        display: flex;
      }
      /* On a phone, nothing inside a hidden overlay takes a touch. In a browser, the sheet library's views do. */
      [data-testid='hidden-overlay'] {
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

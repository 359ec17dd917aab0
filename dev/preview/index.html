<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Lampwalk preview</title>
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/icons.ttf);
      }
      @font-face {
        font-family: sans-serif-condensed;
        font-weight: 700;
        src: url(/condensed.woff2);
      }
      html {
        height: 100%;
        background: #5b625d;
      }
      /* The transform keeps sheets, which are fixed to the body, in the frame. */
      body {
        height: 100%;
        margin: 0;
        transform: scale(1);
      }
      #app {
        display: flex;
        height: 100%;
        overflow: clip;
      }
      /* As on a phone, a covered screen keeps its size. With rows of no height,
         a list would render every one of them. */
      #app [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #switches {
        display: none;
      }
      @media (min-width: 860px) and (pointer: fine) {
        body {
          width: 390px;
          max-height: 844px;
          margin: 0 auto;
          outline: 8px solid #000;
        }
        #switches {
          position: absolute;
          top: 16px;
          left: 420px;
          display: grid;
          gap: 12px;
          width: 200px;
          color: #fff;
          font: 15px sans-serif;
        }
      }
    </style>
  </head>
  <body>
    <div id="app"></div>
    <aside id="switches"></aside>
    <script src="/app.js"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Outlet Link</title>
    <link rel="icon" href="/app/icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      /* Unlike the body, a clipped box cannot be scrolled towards the hidden toast. */
      #root {
        display: flex;
        overflow: clip;
      }
      /* A closed drawer or toast lies off screen: hidden overflow could still be scrolled to it. */
      #root > div {
        overflow: clip !important;
      }
      /* A covered screen keeps its layout: a list whose rows measure 0 would draw all of them. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Cards clip their rows, so the focus ring is drawn inside. */
      :focus-visible {
        outline-offset: -2px;
      }
      /* Chromium's list of options takes its ground from the closed picker. */
      option {
        background: Canvas;
        color: CanvasText;
      }
    </style>
  </head>
  <body>
    <noscript>Outlet Link needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta
      name="description"
      content="Buy, sell and hold crypto in one place, in euros or pounds." />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#3165D4"
      media="(prefers-color-scheme: light)" />
    <meta
      name="theme-color"
      content="#172B5C"
      media="(prefers-color-scheme: dark)" />
    <title>Exchange</title>
    <link rel="icon" href="../assets/icon.svg" type="image/svg+xml" />
    <!-- Inline, so that the launch screen is painted from this one response. -->
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #3165d4;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      .launch {
        margin: auto;
        padding: 16px;
        color: #fff;
        font:
          16px/20px SourceSans3-Regular,
          system-ui,
          sans-serif;
        text-align: center;
      }
      .launch h1 {
        max-width: 358px;
        margin: 0 0 16px;
        font:
          40px/44px SourceSans3-Bold,
          system-ui,
          sans-serif;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #172b5c;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <main class="launch">
        <h1>Buy and sell twelve coins. See every cost first.</h1>
        <noscript>Turn on JavaScript to use the exchange.</noscript>
      </main>
    </div>
    <script type="module" src="./main.js"></script>
  </body>
</html>

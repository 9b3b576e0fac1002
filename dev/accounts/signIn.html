<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test sign-in</title>
    <style>
      html {
        background: #fff;
        color: #1b1b1f;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      main {
        display: grid;
        gap: 12px;
        max-width: 320px;
        margin: 10vh auto;
        padding: 0 16px;
        text-align: center;
      }
      h1,
      p {
        margin: 0 0 8px;
      }
      h1 {
        font-size: 22px;
      }
      button {
        min-height: 48px;
        border: 0;
        border-radius: 10px;
        background: #ececf1;
        color: inherit;
        font: inherit;
        font-weight: 600;
      }
      #allow {
        background: #1b1b1f;
        color: #fff;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Test sign-in</h1>
      <p>This development page replaces the service's own. Allow Trunkline to use the test account?</p>
      <button id="allow">Allow</button>
      <button id="deny">Deny</button>
    </main>
    <script>
      const query = new URLSearchParams(location.search)

      function sendRedirect(params) {
        const url = `${query.get('redirect_uri')}?${new URLSearchParams({ ...params, state: query.get('state') })}`
        // A browser cannot open the app's URL scheme, so the preview names a channel that delivers the URL.
        if (query.has('channel')) {
          new BroadcastChannel(query.get('channel')).postMessage(url)
          document.querySelector('main').textContent = 'You can return to Trunkline.'
        } else {
          location.href = url
        }
      }

      document.getElementById('allow').onclick = () => sendRedirect({ code: 'fake-code' })
      document.getElementById('deny').onclick = () => sendRedirect({ error: 'access_denied' })
    </script>
  </body>
</html>

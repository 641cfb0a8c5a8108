<!doctype html>
<title>Returning to Goreto</title>
<script>
  // In a browser the wallet is a frame inside the app; on a phone it is a browser over the app.
  if (window.parent === window) location.replace(`goreto://${location.hash.slice(1)}`);
  else window.parent.postMessage('wallet-returned', '*');
</script>
<p>Close this page to return to Goreto.</p>

/* eslint-disable no-var -- Written in ES5, to run in the browsers that can't run the app. */
(function () {
  var NOTICE =
    '<main role="alert" style="max-width: 30em; margin: 15vh auto; padding: 0 20px; font: 18px/1.6 sans-serif">' +
    '<p lang="ar" dir="rtl"><b>هذا المتصفح قديم ولا يشغّل التطبيق.</b><br>' +
    'حدّثه، أو حدّث نظام الهاتف، ثم افتح الصفحة مرة أخرى.</p>' +
    '<p lang="en" dir="ltr" style="margin-top: 2em"><b>This browser is too old to run the app.</b><br>' +
    'Update it, or the phone’s system, and open this page again.</p></main>';

  function tell() {
    document.body.innerHTML = NOTICE;
  }

  // The newest functions that the app calls: Safari 15.4, Chrome 97 and Firefox 104 have them.
  if (!Array.prototype.findLast || !Object.hasOwn) tell();

  // Syntax can't be tried beforehand, since the content security policy allows no `eval`.
  function onError(event) {
    if (event.error instanceof SyntaxError) tell();
  }
  window.addEventListener('error', onError);
  document.addEventListener('DOMContentLoaded', function () {
    window.removeEventListener('error', onError);
  });
})();

// What a phone has and the tests' Hermes, which is older and built without Intl, lacks.
(() => {
  const ignore = () => {};
  globalThis.console = { log: ignore, warn: ignore, error: ignore };

  // eslint-disable-next-line no-extend-native
  Object.defineProperty(Array.prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });

  globalThis.TextEncoder = function () {
    this.encode = (text) =>
      Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  };
  globalThis.TextDecoder = function () {
    this.decode = (bytes) => decodeURIComponent(escape(String.fromCharCode(...bytes)));
  };

  function zurichOffset(date) {
    const [spring, autumn] = [3, 10].map((month) => {
      const lastDay = new Date(Date.UTC(date.getUTCFullYear(), month, 0, 1));
      return lastDay.setUTCDate(lastDay.getUTCDate() - lastDay.getUTCDay());
    });
    return spring <= date && date < autumn ? 'GMT+02:00' : 'GMT+01:00';
  }

  globalThis.Intl = {
    DateTimeFormat: function () {
      this.format = zurichOffset;
    },
    NumberFormat: function () {
      this.format = String;
      this.resolvedOptions = () => ({});
    },
  };
})();

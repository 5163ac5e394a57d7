module.exports = () => globalThis.sampleBackend.disconnect();

module.exports = async function stop() {
  await globalThis.larderServer.stop();
};

const privateAddress = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;
const virtualInterface = /^(docker|br-|veth|virbr|vmnet|vboxnet|vEthernet|bridge|utun|tun)/;

/** The settings that let a phone on the same network reach the server and Expo, or undefined without a network. */
export function phonePlan(interfaces, { PHONE_HOST, PORT = "4000" }) {
  const host =
    PHONE_HOST ??
    Object.entries(interfaces)
      .flatMap(([name, addresses]) => (virtualInterface.test(name) ? [] : addresses))
      .find(({ address }) => privateAddress.test(address))?.address;
  const url = `http://${host}:${PORT}`;
  return (
    host && {
      server: { HOST: host, PUBLIC_URL: url, ALLOW_PLAIN_HTTP: "true" },
      expo: {
        EXPO_PUBLIC_SERVER_URL: url,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
    }
  );
}

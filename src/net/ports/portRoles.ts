export const SSH_PORT = 22;

/** FTP, SSH, Telnet, SMTP, POP3, IMAP, MySQL and VNC, whose servers speak first. */
const GREETING_PORTS = new Set([21, SSH_PORT, 23, 25, 110, 143, 587, 2222, 3306, 5900]);

const PLAIN_HTTP_PORTS = new Set([
  80, 81, 82, 591, 631, 1400, 1880, 2283, 2342, 2375, 2869, 3000, 3001, 3100, 3128, 3689, 4533,
  5000, 5055, 5357, 5380, 5601, 5678, 5800, 5984, 5985, 6052, 6767, 6789, 7000, 7080, 7125, 7878,
  8000, 8001, 8008, 8060, 8080, 8081, 8082, 8083, 8084, 8085, 8086, 8088, 8090, 8096, 8112, 8123,
  8181, 8200, 8384, 8500, 8581, 8686, 8787, 8880, 8888, 8989, 9000, 9001, 9080, 9090, 9091, 9093,
  9117, 9200, 9696, 9981, 10243, 11434, 13378, 15672, 19999, 32400, 49152, 49153,
]);

const HTTPS_PORTS = new Set([
  443, 1443, 2376, 4443, 5001, 5986, 6443, 7443, 8002, 8006, 8007, 8443, 8843, 8920, 8971, 9443,
  10000, 10250, 10443,
]);

/** Mail, LDAP, DNS, FTP, SIP, AMQP, IRC, Google Cast and MQTT over TLS. */
const OTHER_TLS_PORTS = new Set([465, 636, 853, 990, 993, 995, 5061, 5671, 6697, 8009, 8883]);

/** A printer puts on paper whatever is written to one of these. */
export function isPrinterPort(port: number): boolean {
  return port === 515 || (port >= 9100 && port <= 9109) || (port >= 9112 && port <= 9116);
}

/** With or without TLS. */
export function isHttpPort(port: number): boolean {
  return PLAIN_HTTP_PORTS.has(port) || HTTPS_PORTS.has(port);
}

export function isTlsPort(port: number): boolean {
  return HTTPS_PORTS.has(port) || OTHER_TLS_PORTS.has(port);
}

/** Whether the usual server on this port names itself. */
export function givesBanner(port: number): boolean {
  return GREETING_PORTS.has(port) || isHttpPort(port);
}

/** Login servers ban a client that keeps connecting and hanging up, and printers log empty jobs. */
export function mindsIdleConnections(port: number): boolean {
  return GREETING_PORTS.has(port) || isPrinterPort(port);
}

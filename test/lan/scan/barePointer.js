// Answers every mDNS query with a service's pointer and nothing else, as a reflector's cache may.
const { createSocket } = require('node:dgram');
const { decode, encode } = require('dns-packet');

const GROUP = '224.0.0.251';
const PORT = 5353;
const ownAddress = process.argv[2];
const pointer = { type: 'PTR', name: '_http._tcp.local', ttl: 4500, data: 'plug._http._tcp.local' };

const socket = createSocket('udp4', message => {
  if (decode(message).type !== 'query') return;
  socket.send(encode({ type: 'response', answers: [pointer] }), PORT, GROUP);
  console.log('answered');
});

socket.bind(PORT, () => {
  socket.addMembership(GROUP, ownAddress);
  socket.setMulticastInterface(ownAddress);
  console.log('listening');
});

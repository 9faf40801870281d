import { buffer } from 'node:stream/consumers';
import { REQUEST_ID_HEADER } from '@runut/domain/sync/feed';

// What can happen to one request between a phone and the server. `pass` hands it to the server.

export const dropRequest = (request) => request.socket.destroy();

/** The server does its work; then `decide` is called with a function that lets the reply go. */
export const atReply = (decide) => (request, response, pass) => {
  const { write, end } = response;
  const chunks = [];
  response.write = (chunk) => chunks.push(chunk) > 0;
  response.end = (...last) =>
    decide(() => {
      for (const chunk of chunks) write.call(response, chunk);
      end.apply(response, last);
    }, request);
  pass();
};

export const loseReply = atReply((_send, request) => dropRequest(request));

const answer = (status, headers, body) => (request, response) =>
  request.resume().on('end', () => response.writeHead(status, headers).end(body));

const OURS = { [REQUEST_ID_HEADER]: 'fault', 'content-type': 'application/json' };

export const serverSays = (status, code) => answer(status, OURS, JSON.stringify({ code }));
export const strangerSays = (status) =>
  answer(status, { 'content-type': 'text/html' }, '<h1>Sign in to use this Wi-Fi</h1>');
export const halfReply = answer(200, OURS, '{"id":"');

/** The phone gives up on the request, and `later` is given a function that delivers it after all. */
export const delay = (later) => async (request) => {
  const { method, url, headers } = request;
  const body = await buffer(request);
  const kept = ['authorization', 'content-type', 'idempotency-key'].filter((name) => headers[name]);
  later(async () => {
    const reply = await fetch(`http://${headers.host}${url}`, {
      method,
      headers: kept.map((name) => [name, headers[name]]),
      body: body.length > 0 ? body : undefined,
    });
    await reply.arrayBuffer();
  });
  dropRequest(request);
};

export const isUpload = (call) => /^POST \/lots\/.*\/photos$/.test(call);
export const isWrite = (call) => !/^GET|\/auth\//.test(call) && !isUpload(call);
export const isPull = (call) => call === 'GET /sync';

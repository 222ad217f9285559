import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

// An interceptor receives `forward()`, which sends the request to the server,
// and the request's `label`, such as 'GET /sync'. It resolves to the response
// for the client, or to null to close the connection.
export const passThrough = forward => forward();

export const dropRequest = () => null;

export const dropResponse = forward => forward().then(() => null);

export const respondWith =
  (status, body = '') =>
  () => ({ status, headers: {}, body });

/** Applies `interceptor` to the first request whose label matches `pattern`. */
export const interceptOnce = (pattern, interceptor) => {
  let isUsed = false;
  return (forward, label) => {
    if (isUsed || !pattern.test(label)) {
      return forward();
    }
    isUsed = true;
    return interceptor(forward, label);
  };
};

/** Runs `action` after the server has answered and before the client knows. */
export const runBeforeResponse = action => async forward => {
  const response = await forward();
  await action();
  return response;
};

const agent = new http.Agent({ keepAlive: true, timeout: 2000 });

const sendRequest = async (apiUrl, { url, method, headers }, body) => {
  const request = http.request(apiUrl + url, { method, headers, agent });
  request.end(body);
  const [response] = await once(request, 'response');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: await buffer(response),
  };
};

/** A loopback proxy between one app and the server. `labels` logs its requests. */
export const startFaultProxy = async apiUrl => {
  const proxy = { labels: [], interceptor: passThrough };
  const server = http.createServer(async (request, response) => {
    // A client that stops while it sends has made no request.
    const body = await buffer(request).catch(() => null);
    if (body === null) {
      return;
    }
    const label = `${request.method} /${request.url.split(/[/?]/)[1]}`;
    proxy.labels.push(label);
    const answer = await proxy.interceptor(
      () => sendRequest(apiUrl, request, body),
      label,
    );
    if (answer) {
      response.writeHead(answer.status, answer.headers).end(answer.body);
    } else {
      request.socket.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  proxy.url = `http://127.0.0.1:${server.address().port}`;
  proxy.stop = () => {
    server.close();
    server.closeAllConnections();
  };
  return proxy;
};

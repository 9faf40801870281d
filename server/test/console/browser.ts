import { setTimeout as sleep } from 'node:timers/promises';

const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

const textOf = (html) =>
  (/<main[^>]*>(.*)<\/main>/s.exec(html)?.[1] ?? '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(\w+|#39);/g, (_, name) => ENTITIES[name])
    .replace(/\s+/g, ' ');

/** Enough of a browser for the console: it keeps cookies, and sends each form with its token. */
export function browserAt(url, jar = { cookies: new Map(), csrf: '' }) {
  async function send(method, path, body = undefined, headers = {}) {
    const cookie = [...jar.cookies].map((pair) => pair.join('=')).join('; ');
    const response = await fetch(`${url}/admin${path}`, {
      method,
      body,
      redirect: 'manual',
      headers: { cookie, 'accept-language': 'en', ...headers },
    });
    for (const line of response.headers.getSetCookie()) {
      const [name, value] = line.split(/[=;]/);
      jar.cookies.set(name, value);
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    const html = bytes.toString();
    jar.csrf = /name="csrf" value="([^"]+)"/.exec(html)?.[1] ?? jar.csrf;
    const location = response.headers.get('location')?.replace('/admin', '');
    const { status } = response;
    return { status, headers: response.headers, location, path, bytes, html, text: textOf(html) };
  }

  const follow = async (reply) =>
    reply.location ? follow(await send('GET', reply.location)) : reply;
  const form = (fields = {}) => new URLSearchParams({ csrf: jar.csrf, ...fields });
  const get = async (path) => follow(await send('GET', path));
  const post = async (path, fields = {}) => follow(await send('POST', path, form(fields)));

  return {
    jar,
    send,
    form,
    get,
    post,
    async signIn(email, password) {
      await get('/sign-in');
      return post('/sign-in', { email, password });
    },
    async upload(kind, content) {
      const body = new FormData();
      body.set('csrf', jar.csrf);
      body.set('file', new Blob([content]), 'data');
      return follow(await send('POST', `/import?kind=${kind}`, body));
    },
    /** An import's page, once it no longer shows progress. */
    async outcomeOf(path) {
      const signal = AbortSignal.timeout(120_000);
      for (;;) {
        const page = await get(path);
        if (!page.html.includes('<progress')) return page;
        await sleep(50, null, { signal });
      }
    },
  };
}

/** A new sysadmin, signed in to the console. */
export async function signedInAdmin(server, more = {}) {
  const { user, password } = await server.as('sysadmin', 'ST', more);
  const browser = browserAt(server.url);
  await browser.signIn(user.email, password);
  return { ...browser, user, password };
}

export const passwordsIn = (page) =>
  [...page.html.matchAll(/class="password">([^<]+)/g)].map((match) => match[1]);

/** The address behind a list's "Next page". */
export const nextPageOf = (page) =>
  /rel="next" href="([^"]+)"/.exec(page.html)?.[1].replaceAll('&amp;', '&');

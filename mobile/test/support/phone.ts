import { findRecord, selectRecords, TABLES } from '../../services/database/records';
import { createAuth } from '../../services/session/auth';
import { listQueue } from '../../services/sync/queue';
import { memoryDevice } from './device';

const realSetTimeout = setTimeout;

const around = (calls, wrapper) =>
  Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [
      name,
      (...args) => wrapper(() => call(...args), name, args),
    ]),
  );

/** The app without its screens. `server` is the fake, or a line to the real one. */
export function createPhone(server, device = memoryDevice()) {
  let callsUnderWay = 0;
  let life;

  function launch() {
    const app = { isDead: false, auth: undefined, session: undefined };
    // A dead app can touch nothing, however far its code runs on.
    async function whileAlive(call, name, args) {
      if (!app.isDead && phone.diesAt?.(name, args)) phone.kill();
      if (app.isDead) throw new Error('The app is dead');
      return call();
    }
    async function counted(...call) {
      callsUnderWay += 1;
      return whileAlive(...call).finally(() => (callsUnderWay -= 1));
    }
    const services = {
      environment: { apiUrl: server.url },
      connect: (tokens) => around(server.connect(tokens), counted),
      device: {
        ...device,
        secrets: around(device.secrets, whileAlive),
        sqlite: { open: async (name) => around(await device.sqlite.open(name), whileAlive) },
        files: { folder: (...path) => around(device.files.folder(...path), whileAlive) },
      },
    };
    app.auth = createAuth(services, {
      onUser: () => (app.session = app.auth.session()),
      onSignedOut: () => (app.session = undefined),
      onStatus: (status) => phone.statuses.push(status),
      onRecords: () => undefined,
    });
    return app;
  }

  const phone = {
    server,
    device,
    statuses: [],
    /** Asked before each use of the database, files, secrets or network. */
    diesAt: undefined,
    get auth() {
      return life.auth;
    },
    /** Undefined while nobody is signed in. */
    get session() {
      return life.session;
    },
    get isDead() {
      return life.isDead;
    },

    kill() {
      phone.diesAt = undefined;
      life.isDead = true;
      life.session?.sync.stop();
    },
    async restart() {
      phone.kill();
      life = launch();
      await life.auth.resume();
    },
    signIn: ({ user, password }) => life.auth.signIn({ email: user.email, password }),

    /** Waits until the app does nothing more by itself, but for the calls that a test is holding. */
    async rest(held = () => 0) {
      await new Promise(setImmediate);
      while (callsUnderWay > held()) await new Promise((resolve) => realSetTimeout(resolve, 1));
    },
    async sync() {
      await life.session.sync.now();
      await phone.rest();
    },

    find: (kind, id) => findRecord(life.session.db, kind, id),
    all: (kind) =>
      selectRecords(life.session.db, `SELECT doc, sync_state FROM ${TABLES[kind]} ORDER BY id`),
    async queue() {
      const items = [];
      for (let page = 0; ; page += 1) {
        const more = await listQueue(life.session.db, page);
        if (more.length === 0) return items;
        items.push(...more);
      }
    },
  };
  life = launch();
  return phone;
}

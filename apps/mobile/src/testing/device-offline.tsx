// The device's database is a real SQLite, and its socket a real socket.
globalThis.WebSocket = jest.requireActual('../../../../node_modules/ws/index.js');

// The server's news arrives when it will, outside any act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

jest.mock('@react-native-community/netinfo', () => {
  const listeners = new Set();
  const netInfo = {
    configure: () => undefined,
    addEventListener(listener) {
      listeners.add(listener);
      listener({ type: 'wifi', isConnected: true });
      return () => listeners.delete(listener);
    },
    report: (state) => listeners.forEach((listener) => listener(state)),
  };
  return { __esModule: true, default: netInfo };
});

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const Sqlite = jest.requireActual('better-sqlite3');
    const db = new Sqlite(':memory:');
    return {
      execAsync: async (sql) => void db.exec(sql),
      runAsync: async (sql, values) => db.prepare(sql).run(...values),
      getAllAsync: async (sql, values) => db.prepare(sql).all(...values),
      async withTransactionAsync(work) {
        db.exec('begin');
        await work().then(
          () => db.exec('commit'),
          (error) => (db.exec('rollback'), Promise.reject(error)),
        );
      },
    };
  },
}));

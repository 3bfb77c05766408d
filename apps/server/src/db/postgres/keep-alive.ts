/** Has PostgreSQL end the session of a machine that has vanished, and free its locks, in half a minute and not two hours. */
export const keepAlive = `select set_config('tcp_keepalives_idle', '15', false), set_config('tcp_keepalives_interval', '5', false),
  set_config('tcp_keepalives_count', '3', false)`;

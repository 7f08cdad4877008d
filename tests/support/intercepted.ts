/** The real connection, with `before` run ahead of each call. */
export function intercepted(sql, before) {
  const wrap = (method) => async (statement, params) => {
    await before(statement);
    return sql[method](statement, params);
  };
  return { exec: wrap('exec'), run: wrap('run'), all: wrap('all') };
}

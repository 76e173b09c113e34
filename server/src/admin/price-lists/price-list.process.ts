import { openDatabase } from '../../db/open';
import { STOP_SIGNALS } from '../../stop-signals';
import type { Job } from './aside';
import { exportWorkbook } from './export-workbook';
import { studyList } from './study';

process.once('message', async ({ settings, request }: Job) => {
  const db = await openDatabase(settings);
  const answer = await (request ? studyList(db, request) : exportWorkbook(db)).finally(() => db.destroy());
  process.send?.(answer, () => process.exit());
});
// A terminal or a supervisor signals every process at once, and the server lets this one finish first.
for (const signal of STOP_SIGNALS) process.on(signal, () => undefined);
process.on('disconnect', () => process.exit());

import { applyRestore } from '../../backup/applyRestore';
import { CANCELED, type Progress, type TaskContext } from '../../backup/batches';
import { createBackup } from '../../backup/createBackup';
import { createHistoryCsv } from '../../backup/csvExport';
import { shareExportedFile, type HistoryExport } from '../../backup/exportedFile';
import { planRestore, type RestorePlan } from '../../backup/planRestore';
import type { PickedFile, Services } from '../../platform/services';
import { createFailure, type Failure, type Result } from '../../scoring/result';
import { Listeners } from '../../store/Listeners';
import type { Stores } from '../../store/openStores';

export type ExportKind = 'backup' | 'csv';

export type TransferState =
  | { status: 'idle' }
  | { status: 'running'; kind: ExportKind | 'restore'; progress: Progress | null }
  | { status: 'exported'; kind: ExportKind; output: HistoryExport }
  | { status: 'exportFailed'; kind: ExportKind; failure: Failure }
  | { status: 'refused'; fileName: string | null; failure: Failure }
  | { status: 'previewing' | 'restored'; plan: RestorePlan }
  | { status: 'interrupted'; plan: RestorePlan; failure: Failure };

const UNEXPECTED_FAILURE: Failure = {
  code: 'unexpected',
  message: 'Something went wrong. Your games are unchanged, so you can try again.',
};

/** The state machine of backup, export and restore. It runs one operation at a time. */
export class TransferController {
  private readonly listeners = new Listeners();
  private state: TransferState = { status: 'idle' };
  private abortController: AbortController | null = null;

  readonly subscribe = this.listeners.subscribe;

  constructor(
    private readonly stores: Stores,
    private readonly services: Services,
  ) {}

  readonly getState = (): TransferState => this.state;

  async exportHistory(kind: ExportKind): Promise<void> {
    if (this.abortController) return;
    const output = await this.runTask(kind, kind === 'backup' ? createBackup : createHistoryCsv);
    if (output.ok) await this.shareExport(kind, output.value);
    else if (output.failure === CANCELED) this.setState({ status: 'idle' });
    else this.setState({ status: 'exportFailed', kind, failure: output.failure });
  }

  async shareExport(kind: ExportKind, output: HistoryExport): Promise<void> {
    this.setState({ status: 'exported', kind, output });
    const result = await shareExportedFile(this.services, output.file);
    if (!result.ok) this.setState({ status: 'exportFailed', kind, failure: result.failure });
  }

  async previewRestore(): Promise<void> {
    const file = await this.pickFile();
    if (!file || this.abortController) return;
    const plan = await this.runTask('restore', (context) => planRestore(context, file));
    if (plan.ok) this.setState({ status: 'previewing', plan: plan.value });
    else if (plan.failure === CANCELED) this.setState({ status: 'idle' });
    else this.setState({ status: 'refused', fileName: file.name, failure: plan.failure });
  }

  async confirmRestore(plan: RestorePlan): Promise<void> {
    if (this.abortController) return;
    const result = await this.runTask('restore', (context) => applyRestore(context, plan));
    if (result.ok) this.setState({ status: 'restored', plan });
    else this.setState({ status: 'interrupted', plan, failure: result.failure });
  }

  /** Stops the running operation after its current batch, or dismisses the last outcome. */
  close(): void {
    if (this.abortController) this.abortController.abort();
    else this.setState({ status: 'idle' });
  }

  private async pickFile(): Promise<PickedFile | null> {
    try {
      return await this.services.files.pickFile();
    } catch (error) {
      this.services.errorReporter.reportError(error);
      const message = 'Couldn’t get that file. Download it to your phone and try again.';
      this.setState({
        status: 'refused',
        fileName: null,
        failure: { code: 'pickFailed', message },
      });
      return null;
    }
  }

  private async runTask<Value>(
    kind: ExportKind | 'restore',
    task: (context: TaskContext) => Promise<Result<Value>>,
  ): Promise<Result<Value>> {
    const { stores, services } = this;
    const onProgress = (progress: Progress | null): void =>
      this.setState({ status: 'running', kind, progress });
    this.abortController = new AbortController();
    // A locked screen would suspend the app in the middle of the operation.
    const releaseLock = services.keepAwake.acquireLock();
    onProgress(null);
    try {
      return await task({ stores, services, signal: this.abortController.signal, onProgress });
    } catch (error) {
      services.errorReporter.reportError(error);
      return createFailure(UNEXPECTED_FAILURE);
    } finally {
      releaseLock();
      this.abortController = null;
    }
  }

  private setState(state: TransferState): void {
    this.state = state;
    this.listeners.notifyAll();
  }
}

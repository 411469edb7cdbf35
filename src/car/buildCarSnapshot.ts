import { formatShortTime, type DateFormat } from '../localization/formatDate';
import { formatStatus } from '../localization/formatStatus';
import type { ActionButton } from '../models/ActionButton';
import { getButtonStatus, type ButtonStatus } from '../models/buttonStatus';
import { getIconCodePoint } from '../models/icons';
import type { CarRow, CarSnapshot, CarStatusColor } from '../services/CarDisplay';
import {
  selectCarButtons,
  selectIsSending,
  selectLoadStatus,
  selectResult,
} from '../store/selectors';
import type { RootState } from '../store/types';

const STATUS_COLORS: Record<ButtonStatus['state'], CarStatusColor> = {
  idle: 'default',
  sending: 'default',
  ok: 'green',
  no_connection: 'yellow',
  timeout: 'yellow',
  http_error: 'red',
  invalid: 'red',
  failed: 'red',
};

interface SnapshotOptions {
  rowLimit: number;
  now: Date;
  dateFormat: DateFormat;
}

function buildRow(
  state: RootState,
  button: ActionButton,
  { now, dateFormat }: SnapshotOptions,
): CarRow {
  const { t } = dateFormat;
  const isSending = selectIsSending(state, button.id);
  const result = isSending ? undefined : selectResult(state, button.id);
  const status = getButtonStatus(result, isSending);
  const statusParts = [
    formatStatus(t, status),
    result?.responseValue,
    result && formatShortTime(result.finishedAt, now, dateFormat),
  ];

  return {
    buttonId: button.id,
    label: button.label,
    iconCodePoint: getIconCodePoint(button.iconKey),
    statusText: statusParts.filter(Boolean).join(' · '),
    statusColor: STATUS_COLORS[status.state],
    confirmMessage: button.confirmBeforeSend
      ? t('confirmSend.title', { label: button.label })
      : null,
  };
}

/** Returns the buttons that fit in `rowLimit` rows. If not all do, one row is kept for the notice. */
export function selectVisibleCarButtons(state: RootState, rowLimit: number): ActionButton[] {
  const buttons = selectCarButtons(state);
  return buttons.length > rowLimit ? buttons.slice(0, rowLimit - 1) : buttons;
}

/** The parts of the state that a snapshot depends on. Most actions change none of them. */
export function selectSnapshotInputs({
  buttons,
  results,
  sending,
  settings,
  storage,
}: RootState): unknown[] {
  return [buttons.items, results.byButtonId, sending, settings.language, storage.loadStatus];
}

export function buildCarSnapshot(state: RootState, options: SnapshotOptions): CarSnapshot {
  const { t } = options.dateFormat;
  const hasOverflow = selectCarButtons(state).length > options.rowLimit;

  return {
    title: t('common.appName'),
    rows: selectVisibleCarButtons(state, options.rowLimit).map((button) =>
      buildRow(state, button, options),
    ),
    overflowRow: hasOverflow
      ? {
          title: t('car.moreOnPhone'),
          text: t('car.onlyWhenParked'),
          iconCodePoint: getIconCodePoint('cellphone'),
        }
      : null,
    emptyMessage: t(selectLoadStatus(state) === 'failed' ? 'car.storageFailed' : 'car.empty'),
    sendLabel: t('confirmSend.send'),
    cancelLabel: t('common.cancel'),
  };
}

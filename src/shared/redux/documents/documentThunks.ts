import { createFormatter } from '../../../locales/formatter';
import { i18n, type Language } from '../../../locales/i18n';
import type { LocalFile } from '../../../services/device/Files';
import type { ShareResult } from '../../../services/device/Sharing';
import { createAppointmentCalendar } from '../../domain/appointmentCalendar';
import { getLocalDate, type CalendarDate } from '../../domain/calendarDate';
import type { Appointment } from '../../domain/diary/appointment';
import {
  createEmergencyCardHtml,
  type EmergencyCardData,
} from '../../domain/documents/createEmergencyCardHtml';
import { createSummaryHtml, type SummaryData } from '../../domain/documents/createSummaryHtml';
import {
  getSummaryPeriod,
  type DocumentRequest,
  type SummaryOptions,
} from '../../domain/documents/summaryOptions';
import { formatAddress } from '../../domain/practice/provider';
import { assertLoaded } from '../diary/loadStatus';
import {
  selectHistoryStatus,
  selectProfileRecords,
  selectProviderName,
  selectRecord,
} from '../diary/selectors';
import { waitForHistory } from '../diary/storageThunks';
import { selectPractice } from '../practices/selectors';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { selectVitalSeries } from '../vitals/selectors';

function getEmergencyCardData(state: RootState, profileId: string): EmergencyCardData {
  const profile = selectRecord(state, 'profiles', profileId);
  if (profile === undefined) {
    throw new Error(`profiles has no record with id ${profileId}`);
  }
  return {
    profile,
    contacts: selectProfileRecords(state, 'contacts', profileId),
    medications: selectProfileRecords(state, 'medications', profileId).map(medication => ({
      ...medication,
      providerName: selectProviderName(state, medication),
    })),
  };
}

function getSummaryData(
  state: RootState,
  { profileId, monthCount, excludedSections, noteIds }: SummaryOptions & { profileId: string },
  today: CalendarDate,
): SummaryData {
  assertLoaded(selectHistoryStatus(state));
  const period = getSummaryPeriod(monthCount, today);
  return {
    ...getEmergencyCardData(state, profileId),
    period,
    vaccinations: excludedSections.includes('vaccinations')
      ? []
      : selectProfileRecords(state, 'vaccinations', profileId),
    vitals: selectVitalSeries(state, profileId, period).filter(
      series => !excludedSections.includes(series.type),
    ),
    notes: selectProfileRecords(state, 'notes', profileId)
      .filter(note => noteIds.includes(note.id))
      .map(note => ({ ...note, providerName: selectProviderName(state, note) })),
  };
}

export function createDocument(
  request: DocumentRequest,
  language: Language,
): AppThunk<Promise<LocalFile>> {
  return async (dispatch, getState, { services: { clock, files } }) => {
    const today = getLocalDate(clock.getNow());
    const context = { t: i18n.getFixedT(language), formatter: createFormatter(language), today };
    const name = `${context.t(`daily.fileNames.${request.kind}`)}-${today}.pdf`;
    if (request.kind === 'emergencyCard') {
      const data = getEmergencyCardData(getState(), request.profileId);
      return files.createPdf(name, createEmergencyCardHtml(data, context));
    }
    await dispatch(waitForHistory());
    const data = getSummaryData(getState(), request, today);
    return files.createPdf(name, createSummaryHtml(data, context));
  };
}

export function shareAppointment(appointment: Appointment): AppThunk<Promise<ShareResult>> {
  return async (_dispatch, getState, { services: { clock, files, sharing } }) => {
    const state = getState();
    const provider = selectRecord(state, 'providers', appointment.providerId);
    const address =
      selectPractice(state, appointment.practiceId ?? provider?.practiceId) ?? provider;
    const venue = {
      name: selectProviderName(state, appointment),
      address: address ? formatAddress(address) : '',
    };
    const name = `${i18n.t('daily.fileNames.appointment')}-${getLocalDate(appointment.start)}.ics`;
    const calendar = createAppointmentCalendar(appointment, venue, clock.getNow());
    return sharing.shareFile(await files.writeText(name, 'text/calendar', calendar));
  };
}

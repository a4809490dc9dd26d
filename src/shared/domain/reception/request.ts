import { z } from 'zod';
import type {
  RequestCreate,
  RequestResponse,
  RequestStatus,
  RequestType,
} from '../../../services/api/generated/api.schemas';
import { DAY_MS } from '../durations';
import { createIssueParams } from '../validationMessage';
import { createPatientSchema, getPatientDetails, type PatientInput } from './patient';

export const REQUEST_TYPES: RequestType[] = ['appointment', 'prescription', 'referral'];
export const OPEN_STATUSES: RequestStatus[] = ['sent', 'accepted'];
export const CLOSED_STATUSES: RequestStatus[] = ['declined', 'done', 'withdrawn'];
export const MAX_REQUEST_TEXT_LENGTH = 1000;
const MAX_MEDICATION_NAME_LENGTH = 1000;
const RECENT_ANSWER_MAX_AGE_MS = 7 * DAY_MS;

export interface RequestInput extends PatientInput {
  type: RequestType;
  /** The chosen diary medications, each with its strength. */
  medications: string[];
  typedMedication: string;
  text: string;
}

export type RequestContent = Omit<RequestCreate, 'id' | 'practiceId'>;

// A comma is no separator here, because strengths such as "2,5 mg" contain one.
function joinMedications({ type, medications, typedMedication }: RequestInput): string {
  const names = type === 'prescription' ? [...medications, typedMedication.trim()] : [];
  return names.filter(Boolean).join('; ');
}

export function createRequestSchema(now: Date): z.ZodType<RequestInput, RequestInput> {
  return createPatientSchema(now)
    .safeExtend({
      type: z.enum(REQUEST_TYPES),
      medications: z.array(z.string()),
      typedMedication: z.string(),
      text: z.string().trim().max(MAX_REQUEST_TEXT_LENGTH),
    })
    .refine(input => input.type !== 'prescription' || joinMedications(input) !== '', {
      path: ['typedMedication'],
      params: createIssueParams('reception.request.medicationRequired'),
    })
    .refine(input => joinMedications(input).length <= MAX_MEDICATION_NAME_LENGTH, {
      path: ['typedMedication'],
      params: createIssueParams('reception.request.medicationsTooLong'),
    })
    .refine(input => input.type === 'prescription' || input.text !== '', {
      path: ['text'],
      params: createIssueParams('reception.request.messageRequired'),
    });
}

/** The form's preview and the call both use this, so they cannot differ. */
export function getRequestContent(input: RequestInput): RequestContent {
  return {
    ...getPatientDetails(input),
    type: input.type,
    text: input.text.trim(),
    medicationName: joinMedications(input) || null,
  };
}

/** Such a request stays beside the open ones, so that its answer is not overlooked. */
export function isRecentlyAnswered({ status, updatedAt }: RequestResponse, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(updatedAt);
  return (status === 'declined' || status === 'done') && ageMs < RECENT_ANSWER_MAX_AGE_MS;
}

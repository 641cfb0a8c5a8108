import * as z from 'zod';
import { declareType } from '../declareType';
import { defineActions } from '../defineAction';
import { createLineField, idField, phoneField, reasonField } from '../fields';
import type { Statement } from '../ledger/records';
import { toAsciiDigits } from '../text/normalizeText';

const documentField = z.string('document_required').min(1, 'document_required').pipe(idField);

export const businessDetailsSchema = z.object({
  businessName: createLineField(100),
  registrationNo: createLineField(40).overwrite(toAsciiDigits),
  phone: phoneField,
  payoutAccount: createLineField(200).overwrite(toAsciiDigits),
  pan: z
    .string()
    .overwrite((text) => toAsciiDigits(text).replace(/[\s-]/g, ''))
    .regex(/^(\d{9})?$/, 'pan_invalid'),
  docUrls: z.array(documentField).length(2, 'document_required'),
});

const submissionSchema = z.object({ operatorId: idField, submissionId: idField });

export const operatorActions = defineActions({
  'account.submitVerification': {
    access: 'user',
    input: () => businessDetailsSchema,
    output: declareType<void>(),
  },
  'account.getStatement': {
    access: 'user',
    input: () => z.object({ operatorId: idField }),
    output: declareType<Statement>(),
  },
  'staff.approveSubmission': {
    access: 'admin',
    input: () => submissionSchema,
    output: declareType<void>(),
  },
  'staff.rejectSubmission': {
    access: 'admin',
    input: () => submissionSchema.extend({ reason: reasonField }),
    output: declareType<void>(),
  },
  'staff.previewRevocation': {
    access: 'admin',
    isReadOnly: true,
    input: () => z.object({ operatorId: idField }),
    output: declareType<{ bookingCount: number; refundPaisa: number }>(),
  },
  'staff.revokeOperator': {
    access: 'admin',
    input: () => z.object({ operatorId: idField, reason: reasonField }),
    output: declareType<void>(),
  },
});

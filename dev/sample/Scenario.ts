import { randomUUID } from 'node:crypto';
import { runAction } from '@goreto/backend/actions/runAction';
import type { Context, Services } from '@goreto/backend/context';
import { queryRecords, requireRecord } from '@goreto/backend/database/readRecords';
import {
  addCalendarDays,
  buildDeparture,
  type Operator,
  getAmountDue,
  quoteBooking,
  toNepalDate,
  type ActionInput,
  type ActionName,
  type ActionOutput,
  type Booking,
  type CollectionName,
  type Departure,
  type Listing,
  type Payment,
  type RecordOf,
} from '@goreto/core';
import type { Query } from 'firebase-admin/firestore';
import type { WalletBehaviour } from '../standIns/wallet';
import type { SampleAccount } from './accounts';
import { getSampleListing } from './listings';
import { renderDocument } from './photos/renderDocument';
import { seedAccount } from './seedAccounts';

type PaymentMode = WalletBehaviour['paymentMode'];

export interface Payer {
  submitPayment(providerRef: string, mode: PaymentMode): unknown;
}

const BOOKING_STAGES = ['pending_payment', 'deposit_paid', 'confirmed', 'fully_paid'] as const;

export type BookingStage = (typeof BOOKING_STAGES)[number];

interface BookingOptions {
  travellerId?: string;
  departure?: Departure;
  travellers?: number;
  status?: BookingStage;
}

/** Builds situations through the real actions, for sample data, tests and benchmarks. */
export class Scenario {
  constructor(
    readonly context: Context,
    private readonly payer: Payer,
  ) {}

  /** A scenario on the same data, with some services replaced. */
  replaceServices(services: Partial<Services>): Scenario {
    return new Scenario({ ...this.context, ...services }, this.payer);
  }

  /** A scenario whose clock runs `durationMs` behind, for creating old records. */
  rewindClock(durationMs: number): Scenario {
    return this.replaceServices({ clock: { now: () => this.context.clock.now() - durationMs } });
  }

  callAction<Name extends ActionName>(
    userId: string | null,
    name: Name,
    input: ActionInput<Name>,
  ): Promise<ActionOutput<Name>> {
    return runAction(this.context, name, input, { userId, ipAddress: '127.0.0.1' });
  }

  getRecord<Name extends CollectionName>(name: Name, id: string): Promise<RecordOf<Name>> {
    return requireRecord(this.context.collections[name].doc(id));
  }

  /** Filters in memory, so that setup code needs no composite index. */
  async listRecords<Name extends CollectionName>(
    name: Name,
    equalities: object = {},
  ): Promise<RecordOf<Name>[]> {
    const records = await queryRecords(this.context.collections[name] as Query<RecordOf<Name>>);
    return records.filter((record) =>
      Object.entries(equalities).every(
        ([field, value]) => Reflect.get(record as object, field) === value,
      ),
    );
  }

  async createAccount(fields: Partial<SampleAccount> = {}): Promise<string> {
    const account: SampleAccount = {
      id: randomUUID().slice(-12),
      name: 'Test Traveller',
      role: 'traveller',
      ...fields,
    };
    await seedAccount(this.context, account);
    return account.id;
  }

  createLoginToken(userId: string): Promise<string> {
    return this.context.auth.createCustomToken(userId);
  }

  createOperator(): Promise<string> {
    return this.createAccount({
      role: 'operator',
      name: 'Test Operator',
      businessName: 'Test Treks',
    });
  }

  /** Uploads two documents and applies for verification. */
  async submitVerification(
    userId: string,
    changes: Partial<ActionInput<'account.submitVerification'>> = {},
  ): Promise<Operator> {
    const details = {
      businessName: 'Sunkoshi Village Stays',
      registrationNo: '2617/075',
      phone: '9812345678',
      payoutAccount: 'Sample Bank, account 00123456',
      pan: '',
      ...changes,
    };
    const docUrls = [];
    for (const heading of ['Identity card', 'Certificate of registration']) {
      const full = (await renderDocument(heading, details.businessName)).toString('base64');
      docUrls.push((await this.callAction(userId, 'account.uploadDocument', { full })).id);
    }
    await this.callAction(userId, 'account.submitVerification', { docUrls, ...details });
    return this.getRecord('operators', userId);
  }

  /** By default a published trek at NPR 50,000, from a new verified operator. */
  async createListing(fields: Partial<Listing> = {}): Promise<Listing> {
    const listing: Listing = {
      ...getSampleListing('everest-base-camp-trek'),
      id: randomUUID(),
      operatorId: fields.operatorId ?? (await this.createOperator()),
      operatorName: 'Test Treks',
      pricePaisa: 5_000_000,
      publishedAt: this.context.clock.now(),
      ...fields,
    };
    await this.context.collections.listings.doc(listing.id).set(listing);
    return listing;
  }

  async createDeparture(
    options: { listing?: Listing; daysAhead?: number; capacity?: number } = {},
  ): Promise<Departure> {
    const startDate = addCalendarDays(
      toNepalDate(this.context.clock.now()),
      options.daysAhead ?? 30,
    );
    const departure = buildDeparture(
      options.listing ?? (await this.createListing()),
      startDate,
      options.capacity ?? 10,
    );
    await this.context.collections.departures.doc(departure.id).set(departure);
    return departure;
  }

  /** The input that the booking form would send. */
  async buildBookingInput(
    departure: Departure,
    travellers = 2,
    discountPaisa = 0,
  ): Promise<ActionInput<'bookings.create'>> {
    const { pricePaisa } = await this.getRecord('listings', departure.listingId);
    const now = new Date(this.context.clock.now());
    const quote = quoteBooking({
      pricePaisa,
      travellers,
      discountPaisa,
      startDate: departure.startDate,
      now,
    });
    return {
      requestId: randomUUID(),
      listingId: departure.listingId,
      departureId: departure.id,
      travellers,
      contactPhone: '9841234567',
      expectedTotalPaisa: quote.totalPaisa,
      expectedDepositPaisa: quote.depositPaisa,
    };
  }

  async createBooking(options: BookingOptions = {}): Promise<Booking> {
    const travellerId = options.travellerId ?? (await this.createAccount());
    const input = await this.buildBookingInput(
      options.departure ?? (await this.createDeparture()),
      options.travellers,
    );
    return this.advanceBooking(
      await this.callAction(travellerId, 'bookings.create', input),
      options.status,
    );
  }

  /** Takes a new booking through payment and confirmation, up to `status`. */
  async advanceBooking(
    newBooking: Booking,
    status: BookingStage = 'pending_payment',
  ): Promise<Booking> {
    const stage = BOOKING_STAGES.indexOf(status);
    let booking = newBooking;
    if (stage >= 1) booking = await this.payAmountDue(booking);
    if (stage >= 2)
      booking = await this.callAction(booking.operatorId, 'bookings.confirm', {
        bookingId: booking.id,
      });
    if (stage >= 3) booking = await this.payAmountDue(booking);
    return booking;
  }

  async startPayment({ id, travellerId }: Booking): Promise<Payment> {
    const { paymentId } = await this.callAction(travellerId, 'bookings.startPayment', {
      bookingId: id,
    });
    return this.getRecord('payments', paymentId);
  }

  /** Submits the payment in the wallet, then returns to the app. */
  async finishPayment(payment: Payment, mode: PaymentMode = 'complete'): Promise<Booking> {
    await this.payer.submitPayment(payment.providerRef ?? '', mode);
    await this.callAction(payment.travellerId, 'bookings.checkPayment', { paymentId: payment.id });
    return this.getRecord('bookings', payment.bookingId);
  }

  async payAmountDue(booking: Booking): Promise<Booking> {
    if (!getAmountDue(booking, this.context.clock.now())) return booking;
    return this.payAmountDue(await this.finishPayment(await this.startPayment(booking)));
  }
}

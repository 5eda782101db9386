import type {User} from './account/user';
import type {AssessmentResult, AssessmentSlot} from './assessments/assessment';
import type {Allowance, Booking} from './booking/booking';
import type {Session} from './booking/session';
import type {Club, ClubDirectory} from './clubs/club';
import type {Deal, Partner} from './deals/deal';
import type {MachineCatalogue} from './machines/catalogue';
import type {Machine} from './machines/machine';
import type {ContactMessage} from './messages/contactMessage';
import type {NewsItem} from './news/newsItem';
import type {DeviceToken, Notification} from './push/notification';
import type {Discount} from './referrals/discount';
import type {Referral} from './referrals/referral';
import type {ClassType} from './schedule/classType';
import type {WorkoutLog} from './workouts/log';
import type {Workout} from './workouts/workout';

/**
 * Every Firestore collection and what it holds. A document is its model as it
 * stands, `id` included: plain JSON, with null for what is absent.
 */
export interface Collections {
  users: User;
  allowances: Allowance;
  clubs: Club;
  directory: ClubDirectory;
  classTypes: ClassType;
  sessions: Session;
  bookings: Booking;
  machines: Machine;
  machineCatalogues: MachineCatalogue;
  workouts: Workout;
  workoutLogs: WorkoutLog;
  assessmentSlots: AssessmentSlot;
  assessmentResults: AssessmentResult;
  referrals: Referral;
  discounts: Discount;
  partners: Partner;
  deals: Deal;
  newsItems: NewsItem;
  contactMessages: ContactMessage;
  notifications: Notification;
  deviceTokens: DeviceToken;
}

export type CollectionName = keyof Collections;

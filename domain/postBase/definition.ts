import type { z } from 'zod';
import type { Addressing } from '../accounts/audiences';
import type { User } from '../accounts/user';
import type { Translator } from '../i18n/translator';
import type { Merge, Versions } from '../merge';
import type { BasePost } from './basePost';
import type { BaseInput } from './input';
import type { CalendarDate, PublicDetails } from './publicDetails';

type InputOf<Fields extends z.ZodRawShape> = z.output<z.ZodObject<Fields>>;

/** The fields that a type adds to a post. A type may also list its post under Help. */
type Details<P> = Omit<P, keyof BasePost> & Partial<Pick<BasePost, 'inHelp'>>;

/** What app and server must know about a type of post. */
export interface PostDefinition<P extends BasePost, Fields extends z.ZodRawShape, Form> {
  /** What it adds to the input of `savePost`. */
  fields: Fields;
  /** The input that would save the post as it is. */
  savedInput(post: P): InputOf<Fields>;
  /** Joins an edit with what was stored meanwhile, and names the fields as it goes. */
  mergedInput(versions: Versions<InputOf<Fields>>, merge: Merge): InputOf<Fields>;
  /** Refuses what a person may not send, although the server itself may write it. */
  checkInput?(input: InputOf<Fields>, before: P | undefined): void;
  /** What it adds to the composer's form. */
  blankForm(now: number): Form;
  formOf(input: InputOf<Fields>): Partial<Form>;
  inputOf(form: Form, original: P | undefined): InputOf<Fields>;
  /** Whether the save reaches beyond this post, so that its author must first see how far. */
  needsReview?(form: Form): boolean;
  /** Whether it goes to everyone at once. The composer then drops its hints and private readers. */
  isUrgent?(form: Form): boolean;
  /** Texts in the form that make a draft worth keeping even without a title. */
  formTexts?(form: Form): string[];
  /** Its fields after a save. Refuses what the type's rules forbid. */
  revise(input: BaseInput & InputOf<Fields>, before: P | undefined, now: number): Details<P>;
  /** Refuses an author or readers that this type does not allow. */
  checkAddressing?(to: Addressing, save: { input: InputOf<Fields>; before?: P; user: User }): void;
  /** Whether "Publish on" and "Show until" are impossible for this post. */
  refusesSchedule?(edit: InputOf<Fields> | Form, before: P | undefined): boolean;
  /** When what it announces is over. It must appear before then, and stay until then. */
  runsUntil?(input: InputOf<Fields>): number | undefined;
  /** What its author wrote beside title and body, for search and for a report's evidence. */
  texts(post: P): string[];
  /** What of its fields the author's data export shows. Anything not named here stays out. */
  exported(post: P): object;
  /** What of its fields the public pages show, in words. */
  publicDetails(post: P, translator: Translator, now: number): PublicDetails;
  /** When and where it takes place. Pages list such a type by its date, and not as news. */
  dateOf?(post: P): CalendarDate;
  /** Equal for posts that repeat one another, of which a search shows one. */
  seriesKey?(post: P): string;
  /** Whether readers have put their names to it, as by attending. */
  hasResponses?(post: P): boolean;
  /** What `markPost` changes, if the type has a state of that name. */
  marked?(post: P, mark: string): Partial<P> | undefined;
  /** Whether it is dealt with, like a sold item. */
  isSettled?(post: P): boolean;
}

type Nothing = Record<never, never>;

const nothing = (): Nothing => ({});

/** The definition of a type that has only a title, a body and pictures. */
export const plainDefinition: PostDefinition<BasePost, Nothing, Nothing> = {
  fields: {},
  savedInput: nothing,
  mergedInput: nothing,
  blankForm: nothing,
  formOf: nothing,
  inputOf: nothing,
  revise: nothing,
  texts: () => [],
  exported: nothing,
  publicDetails: nothing,
};

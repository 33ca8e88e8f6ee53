import type { ReactElement } from 'react';
import type { FieldPath } from 'react-hook-form';
import type { FieldDescription } from '@/components/forms/FieldValue';
import type { IconName, Look, MenuAction, PostMenu } from '@/constants/ui';
import type { Account, User } from '@/domain/accounts/user';
import type { BasePost } from '@/domain/postBase/basePost';
import type { PostInput } from '@/domain/posts/calls';
import type { PostForm } from '@/domain/posts/form';
import type { Post } from '@/domain/posts/post';
import type { ComposerPart, PresettingPart } from '@/hooks/posts/useComposer';
import type { SubmissionStep } from '@/hooks/posts/useSubmission';

export interface ReviewProps extends SubmissionStep {
  describeField: (name: string, input: PostInput, post: Post) => FieldDescription;
}

/** Something that a post can do without. It waits behind the composer's "More options". */
export interface ComposerOption {
  name(): string;
  /** An error at one of these opens "More options". */
  paths: FieldPath<PostForm>[];
  /** Whether this author can use it for this post. Left out, everyone can. */
  isOffered?(form: PostForm, account: Account): boolean;
  /** What is set, in a few words. Nothing while the option is untouched. */
  summary(form: PostForm, account: Account): string | false | null | undefined;
  Fields(props: ComposerPart): ReactElement | null;
}

/** A special use of a type, which the composer offers beside the types. */
export interface Variant {
  name(): string;
  icon: IconName;
  isOffered(user: User): boolean;
  isOn(form: PostForm): boolean;
  switched(form: PostForm, isOn: boolean, user: User): PostForm;
}

/** How a type of post is shown in a list. It is all of the type that a browser loads at its start. */
export interface CardView<P extends BasePost> {
  look: Look;
  name(): string;
  /** Above the title, on the card and on the page. */
  Status?(props: { post: P }): ReactElement | null;
  Card?(props: { post: P }): ReactElement | null;
  /** Its posts that stand above its section's list. */
  Pinned?(): ReactElement[];
}

/** How a type of post is written and shown. */
export interface PostView<P extends BasePost> extends CardView<P> {
  /** What the composer suggests as a title. */
  exampleTitle(): string;
  titleLabel?(): string;
  variant?: Variant;
  /** In the composer, above the title. */
  TopFields?(props: ComposerPart): ReactElement | null;
  /** In the composer, between title and body. */
  LeadFields?(props: ComposerPart): ReactElement | null;
  /** In the composer, below the body. */
  Fields?(props: PresettingPart): ReactElement | null;
  options?: ComposerOption[];
  /** Stands by the composer's button in place of the readers, where saving does more than publish. */
  warning?(form: PostForm, account: Account): string | undefined;
  /** After the composer, where the definition's `needsReview` asks for it. */
  Review?(props: ReviewProps): ReactElement | null;
  /** A field that the definition's `mergedInput` names, as that input would leave it. */
  describeField?(name: string, input: PostInput, post: P): FieldDescription;
  Page?(props: { post: P }): ReactElement | null;
  /** The heading of its page, where that is not the type's name. */
  heading?(post: P): string | undefined;
  /** What its row, as in a search, shows in place of the day it was posted. */
  summary?(post: P): string | undefined;
  /** The menu for someone who manages the post, where that is more than Edit and Delete. */
  useMenu?(post: P, base: PostMenu): MenuAction[];
}

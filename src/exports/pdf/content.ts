import type { SignedInspection } from '../../domain/record/inspection';
import type { ReportPhoto } from '../../domain/report/finding';
import type { Report } from '../../domain/report/report';
import type { ReportAddendum } from '../../domain/report/reportAddendum';
import type { Html } from './html';
import type { Pictures } from './pictures';

/** All that a PDF prints. */
export interface Content {
  report: Report;
  /** Null for a draft. */
  signed: SignedInspection | null;
  addendum: ReportAddendum | null;
  pictures: Pictures;
}

/** One of the two PDFs. */
export interface PdfLayout {
  title: string;
  /** The photos that it shows, those that most need detail first. */
  photos(report: Report): ReportPhoto[];
  /**
   * The top-level pieces, each whole markup. Photos need no places to split at, provided that no
   * page's end cuts one: a part can end on any page. Only megabytes of text are split, between
   * two pieces, where a new page then begins. So return a long run of blocks as many pieces.
   */
  pages(content: Content): Html[];
}

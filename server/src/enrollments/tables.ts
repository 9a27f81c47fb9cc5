/** What an enrollment adds to its private catalog album. */
export interface EnrollmentsTable {
  album_id: string;
  /** The `{id}` of the album routes that the user chose to learn. */
  pressing_id: string;
  /** The side of each of the album's tracks, in order of position. */
  side_labels: string[];
  updated_at: Date;
}

export interface EnrollmentsTables {
  enrollments: EnrollmentsTable;
}

export type EnrollmentsTables = Record<never, never>;

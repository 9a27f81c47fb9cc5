/** State that a style carries from frame to frame in a texture. */
export interface Simulation {
  /** Draws the first state. */
  initialShader: string;
  /** Draws the next state from the child shader `state`. */
  stepShader: string;
  /** The steps, including the initial one, that run before the first frame is shown. */
  warmUpStepCount: number;
  /** False gives the state the frame's aspect ratio. */
  isSquare: boolean;
  /** Whether `stepShader` samples `state` with a Catmull-Rom filter,
    which blurs less than a linear one. */
  isCubic: boolean;
}

/** A style is SkSL source and no code of its own, so every platform draws it the same way. */
export interface StyleProgram {
  displayShader: string;
  simulation: Simulation | null;
}

export interface StepsLayoutProps {
    cardIds: string[];
    /** Reserves room for the focused step's timer throughout the run. */
    showsTimer: boolean;
}

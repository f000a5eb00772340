export * from './CapacityRefusal';
export * from './CheckInSheet';
export * from './ParticipantCounters';
export * from './quantities';
export * from './queries';
export * from './ReservationCard';
export * from './reservationStatus';

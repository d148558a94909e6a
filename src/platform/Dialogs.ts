export interface Confirmation {
  title: string;
  message: string;
  /** The verb on the button that agrees, such as "Delete". */
  action: string;
  destructive?: boolean;
}

/** The system's own alerts. */
export interface Dialogs {
  confirm(confirmation: Confirmation): Promise<boolean>;
}

/** A Mailer that keeps the latest mail to each address instead of sending it. */
export function createMailbox() {
  const latestMails = new Map();
  return {
    async sendMail(mail) {
      latestMails.set(mail.to, mail);
    },

    /** Returns the sign-in code in the latest mail to `email`. */
    readCode(email) {
      return latestMails.get(email)?.subject.match(/\d{6}/)[0];
    },
  };
}

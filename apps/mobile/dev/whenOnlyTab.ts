const LOCK = "wortvisite-database";

/** Only one tab can open the database, so any other waits its turn and says so. */
export function whenOnlyTab(start: () => void): void {
  const notice = document.createElement("p");
  notice.textContent = "Wortvisite is open in another tab. Close that one to continue here.";
  notice.style.cssText = "font: 17px system-ui; padding: 32px; text-align: center";

  const startAndHoldLock = () => {
    notice.remove();
    start();
    return new Promise<never>(() => undefined);
  };

  void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
    if (lock) return startAndHoldLock();
    document.body.prepend(notice);
    return navigator.locks.request(LOCK, startAndHoldLock);
  });
}

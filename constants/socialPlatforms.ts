/**
 * `profile` is the address of a profile, with NAME for the username. `hosts` also covers their
 * subdomains. `profilePath` finds the username in a pasted link, and `sitePages` lists the first
 * path parts that look like a username and are not. `marks` are allowed beside letters and digits.
 */
export const SOCIAL_PLATFORMS = {
  instagram: {
    name: "Instagram",
    icon: "logo-instagram",
    prefix: "@",
    profile: "https://www.instagram.com/NAME/",
    hosts: ["instagram.com", "instagr.am"],
    profilePath: /^\/(?:_u\/|stories\/)?@?([^/]+)/,
    sitePages: /^(?:p|s|tv|reels?|stories|highlights|explore|accounts|direct|share|invites)$/i,
    marks: "._",
  },
  snapchat: {
    name: "Snapchat",
    icon: "logo-snapchat",
    prefix: "@",
    profile: "https://www.snapchat.com/add/NAME",
    hosts: ["snapchat.com"],
    profilePath: /^\/(?:add\/@?|@)([^/]+)/,
    sitePages: undefined,
    marks: "._-",
  },
  x: {
    name: "X",
    icon: "logo-x",
    prefix: "@",
    profile: "https://x.com/NAME",
    hosts: ["x.com", "twitter.com"],
    profilePath: /^\/@?([^/]+)/,
    sitePages: /^(?:i|home|search|explore|hashtag|intent|share|messages|settings|login)$/i,
    marks: "_",
  },
  tiktok: {
    name: "TikTok",
    icon: "logo-tiktok",
    prefix: "@",
    profile: "https://www.tiktok.com/@NAME",
    hosts: ["tiktok.com"],
    profilePath: /^\/@([^/]+)/,
    sitePages: undefined,
    marks: "._",
  },
  linkedin: {
    name: "LinkedIn",
    icon: "logo-linkedin",
    prefix: "",
    profile: "https://www.linkedin.com/in/NAME",
    hosts: ["linkedin.com"],
    profilePath: /^\/(?:mwlite\/)?in\/([^/]+)/,
    sitePages: undefined,
    marks: "-_",
  },
  facebook: {
    name: "Facebook",
    icon: "logo-facebook",
    prefix: "",
    profile: "https://www.facebook.com/NAME",
    hosts: ["facebook.com", "fb.com"],
    profilePath: /^\/(?:people\/[^/]+\/)?([^/]+)/,
    sitePages:
      /^(?:p|share|sharer|groups|events|pages|people|watch|reel|photo|stories|marketplace|login|.*\.php)$/i,
    marks: ".-",
  },
  other: { name: "Other", icon: "link-outline", prefix: "" },
} as const;

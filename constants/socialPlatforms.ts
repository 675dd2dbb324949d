/**
 * `profile` is the address of a profile, with NAME for the username. `hosts` also covers their
 * subdomains. `profilePath` finds the username in a link to a profile or one of its tabs, and
 * `sitePages` lists the path parts that look like a username and are not. `marks` are allowed beside
 * letters and digits. `labels` are what people write before a username, as in "IG: ana".
 */
export const SOCIAL_PLATFORMS = {
  instagram: {
    name: "Instagram",
    labels: ["instagram", "insta", "ig"],
    icon: "logo-instagram",
    prefix: "@",
    profile: "https://www.instagram.com/NAME/",
    hosts: ["instagram.com", "instagr.am"],
    profilePath:
      /^\/(?:_u\/|stories\/)?@?([^/]+)(?:\/*$|\/(?:p|reels?|tagged|follow(?:ers|ing)|profilecard|\d{10,})(?:\/|$))/,
    sitePages:
      /^(?:p|s|tv|reels?|stories|highlights|explore|accounts|direct|share|invites|about|legal|web)$/i,
    marks: "._",
  },
  snapchat: {
    name: "Snapchat",
    labels: ["snapchat", "snap", "sc"],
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
    labels: ["x", "twitter"],
    icon: "logo-x",
    prefix: "@",
    profile: "https://x.com/NAME",
    hosts: ["x.com", "twitter.com"],
    profilePath:
      /^\/@?([^/]+)(?:\/*$|\/(?:status|with_replies|media|photo|highlights|likes|follow(?:ers|ing))(?:\/|$))/,
    sitePages:
      /^(?:i|home|search|explore|hashtag|intent|share|messages|notifications|settings|login|privacy|tos)$/i,
    marks: "_",
  },
  tiktok: {
    name: "TikTok",
    labels: ["tiktok", "tt"],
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
    labels: ["linkedin"],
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
    labels: ["facebook", "fb"],
    icon: "logo-facebook",
    prefix: "",
    profile: "https://www.facebook.com/NAME",
    hosts: ["facebook.com", "fb.com"],
    profilePath:
      /^\/(?:people\/[^/]+\/)?([^/]+)(?:\/*$|\/(?:about\w*|follow(?:ers|ing)|posts|photos|videos|reels|friends)(?:\/|$))/,
    sitePages:
      /^(?:p|pg|profile|messages|me|friends|help|settings|search|gaming|business|share|sharer|groups|events|pages|people|watch|reel|photo|stories|marketplace|login|.*\.php)$/i,
    marks: ".-",
  },
  other: { name: "Other", icon: "link-outline", prefix: "" },
} as const;
